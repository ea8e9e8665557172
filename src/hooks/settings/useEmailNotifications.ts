import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/contexts/SessionContext';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';

export function useEmailNotifications() {
  const { t } = useTranslation();
  const { send } = useWrite();
  const user = useCurrentUser();
  const pendingValue = usePendingWrites('PATCH /me/notification-settings').at(-1)?.input.body
    .emailNotificationsEnabled;
  return {
    isEnabled: pendingValue ?? user.emailNotificationsEnabled,
    setEnabled: (emailNotificationsEnabled: boolean) =>
      send(
        'PATCH /me/notification-settings',
        { body: { emailNotificationsEnabled } },
        { recordKey: 'notification-settings', label: t('settings.emailNotificationsWrite') },
      ),
  };
}
