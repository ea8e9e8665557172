import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { watchConnectivity } from './connectivity';

it('reads the network state again when the app returns to the foreground', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  watchConnectivity();
  const [, onStateChange] = addListener.mock.lastCall!;

  onStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
