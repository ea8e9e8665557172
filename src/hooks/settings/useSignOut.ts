import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSessionManager } from '@/contexts/SessionContext';
import { useUnsentChanges } from './useUnsentChanges';

/** Returns a function that signs out, after a warning if writes are unsent or nobody could sign in again. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { pending } = useUnsentChanges();
  const sessionManager = useSessionManager();

  function getWarning() {
    if (pending.length > 0)
      return {
        title: t('settings.signOutTitle'),
        message: t('settings.signOutMessage', { count: pending.length }),
      };
    if (!onlineManager.isOnline())
      return {
        title: t('settings.signOutOfflineTitle'),
        message: t('settings.signOutOfflineMessage'),
      };
    return undefined;
  }

  return async () => {
    const warning = getWarning();
    if (
      warning &&
      !(await confirm({ ...warning, confirmLabel: t('settings.signOut'), isDestructive: true }))
    )
      return;
    await sessionManager.signOut();
  };
}
