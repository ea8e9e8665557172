import '@/i18n';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { PlatformContext } from '@/contexts/PlatformContext';
import { SessionManagerContext, SessionProvider } from '@/contexts/SessionContext';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import { IncomingLinkProvider } from '@/navigation/IncomingLinkProvider';
import { createLinking } from '@/navigation/linking';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { SignedInRoot } from '@/navigation/SignedInRoot';
import { SignedOutNavigator } from '@/navigation/SignedOutNavigator';
import { useDeviceSettings } from '@/services/deviceSettings';
import { watchConnectivity } from '@/services/offline/connectivity';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { SessionManager } from '@/services/session/SessionManager';

void SplashScreen.preventAutoHideAsync();

async function startApp(sessionManager: SessionManager): Promise<void> {
  watchConnectivity();
  await useDeviceSettings.persist.rehydrate();
  await sessionManager.restore();
  await SplashScreen.hideAsync();
}

export function App({ services }: { services: PlatformServices }) {
  const [sessionManager] = useState(() => new SessionManager(services));
  const [linking] = useState(createLinking);
  const { status, session } = useStore(sessionManager.state);

  useEffect(() => {
    void startApp(sessionManager);
    return () => sessionManager.close();
  }, [sessionManager]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={services}>
            <ThemeProvider>
              <ErrorBoundary>
                <SessionManagerContext value={sessionManager}>
                  <IncomingLinkProvider>
                    {status === 'signedOut' && (
                      <NavigationRoot>
                        <SignedOutNavigator />
                      </NavigationRoot>
                    )}
                    {session && (
                      <SessionProvider key={session.token} session={session}>
                        <SignedInRoot linking={linking} />
                      </SessionProvider>
                    )}
                  </IncomingLinkProvider>
                </SessionManagerContext>
              </ErrorBoundary>
            </ThemeProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
