import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession, useSessionManager } from '@/contexts/SessionContext';

/** Returns a function that signs out, after a warning if writes are unsent or nobody could sign in again. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { queue } = useSession();
  const sessionManager = useSessionManager();

  function getWarning() {
    const count = queue.state.getState().pending.filter((write) => !write.isAutosave).length;
    if (count > 0)
      return {
        title: t('settings.signOutTitle'),
        message: t('settings.signOutMessage', { count }),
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
