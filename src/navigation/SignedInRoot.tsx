import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CurrentUserBar } from '@/components/settings/CurrentUserBar';
import { TopBarLayout } from '@/components/settings/TopBarLayout';
import { useIdleLock } from '@/hooks/settings/useIdleLock';
import { LockedTabletScreen } from '@/screens/settings/LockedTabletScreen';
import { recordActivity } from '@/services/activity';
import { useDeviceSettings } from '@/services/deviceSettings';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';

/** Records each touch in the capture phase, without becoming its responder. */
function observeTouch(): boolean {
  recordActivity();
  return false;
}

export function SignedInRoot({ linking }: { linking: LinkingOptions<ParamListBase> }) {
  const { isLocked, lock } = useIdleLock();
  const isSharedTablet = useDeviceSettings((settings) => settings.isSharedTablet);
  return (
    <View style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
      {isLocked ? (
        <NavigationRoot key="locked">
          <LockedTabletScreen />
        </NavigationRoot>
      ) : (
        <NavigationRoot key="unlocked" linking={linking}>
          <TopBarLayout bar={isSharedTablet && <CurrentUserBar onLock={lock} />}>
            <SignedInNavigator />
          </TopBarLayout>
        </NavigationRoot>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
