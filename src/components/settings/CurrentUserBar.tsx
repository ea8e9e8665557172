import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/settings/useSignOut';
import { clearActivity } from '@/services/activity';

export function CurrentUserBar({ onLock }: { onLock(): void }) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const signOut = useSignOut();

  function switchUser() {
    if (onlineManager.isOnline()) return signOut();
    // Nobody can sign in offline, so the tablet locks and keeps the checklist usable.
    clearActivity();
    onLock();
  }

  return (
    <>
      <Avatar name={displayName} size={32} />
      <Text variant="label" numberOfLines={2} fill>
        {t('settings.sharedTablet.signedInAs', { name: displayName })}
      </Text>
      <Button
        variant="tinted"
        isCompact
        icon="repeat"
        label={t('settings.sharedTablet.switchUser')}
        onPress={switchUser}
      />
    </>
  );
}
