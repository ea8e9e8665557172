import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the device's network and foreground state to React Query, which the write queue also follows. */
export function watchConnectivity(): void {
  // The default probe calls a third-party host, and the API's own responses tell more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports no network change that happened while the app was in the background.
      if (state === 'active') void NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}
