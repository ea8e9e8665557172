import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';

export function CurrentUserBar({ onSwitchUser }: { onSwitchUser(): void }) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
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
        onPress={onSwitchUser}
      />
    </>
  );
}
