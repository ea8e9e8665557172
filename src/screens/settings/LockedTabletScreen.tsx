import { useTranslation } from 'react-i18next';
import { TodayChecklist } from '@/components/hygiene/TodayChecklist';
import { TopBarLayout } from '@/components/settings/TopBarLayout';
import { Button } from '@/components/ui/Button';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { IconTile } from '@/components/ui/Icon';
import { PaneContext, type Pane } from '@/contexts/PaneContext';
import { useSignOutWhenSynced } from '@/hooks/settings/useIdleLock';
import { useSignOut } from '@/hooks/settings/useSignOut';
import { useIsOnline } from '@/hooks/useIsOnline';

const lockedPane: Pane = { kind: 'locked', isAboveTabBar: false };

/** All that an idle shared tablet shows until it can sign out: nothing personal, and the day's checklist. */
export function LockedTabletScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  useSignOutWhenSynced();

  const bar = (
    <>
      <IconTile name="lock" tone="warning" size={32} isRound />
      <CaptionedText
        text={t('settings.sharedTablet.locked')}
        caption={isOnline ? undefined : t('settings.sharedTablet.lockedMessage')}
      />
      {isOnline && (
        <Button
          variant="tinted"
          isCompact
          label={t('settings.sharedTablet.signIn')}
          onPress={signOut}
        />
      )}
    </>
  );

  return (
    <TopBarLayout bar={bar}>
      <PaneContext value={lockedPane}>
        <TodayChecklist isAnonymous />
      </PaneContext>
    </TopBarLayout>
  );
}
