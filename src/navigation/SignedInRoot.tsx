import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { CurrentUserBar } from '@/components/settings/CurrentUserBar';
import { TopBarLayout } from '@/components/settings/TopBarLayout';
import { useIdleLock } from '@/hooks/settings/useIdleLock';
import { useSignOut } from '@/hooks/settings/useSignOut';
import { LockedTabletScreen } from '@/screens/settings/LockedTabletScreen';
import { clearActivity, recordActivity } from '@/services/activity';
import { useDeviceSettings } from '@/services/deviceSettings';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';

/** Sees each touch on its way down, and lets it through. */
function observeTouch(): boolean {
  recordActivity();
  return false;
}

function UnlockedApp({ onLock }: { onLock(): void }) {
  const isSharedTablet = useDeviceSettings((settings) => settings.isSharedTablet);
  const signOut = useSignOut();

  function switchUser() {
    if (onlineManager.isOnline()) return signOut();
    // Nobody can sign in offline, so the tablet locks and keeps the checklist usable.
    clearActivity();
    onLock();
  }

  return (
    <TopBarLayout bar={isSharedTablet && <CurrentUserBar onSwitchUser={switchUser} />}>
      <SignedInNavigator />
    </TopBarLayout>
  );
}

export function SignedInRoot({ linking }: { linking: LinkingOptions<ParamListBase> }) {
  const { isLocked, lock } = useIdleLock();
  return (
    <View style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
      {isLocked ? (
        <NavigationRoot key="locked">
          <LockedTabletScreen />
        </NavigationRoot>
      ) : (
        <NavigationRoot key="unlocked" linking={linking}>
          <UnlockedApp onLock={lock} />
        </NavigationRoot>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
