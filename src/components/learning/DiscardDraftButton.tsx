import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { useDraft } from '@/hooks/api/useDraft';
import { useAppNavigation } from '@/navigation/types';

/** Shown while the draft exists. It removes the draft and leaves the editor. */
export function DiscardDraftButton({ draftKey }: { draftKey: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { drafts } = useSession();
  if (useDraft(draftKey) === undefined) return null;

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('learning.discardTitle'),
      message: t('learning.discardMessage'),
      confirmLabel: t('learning.discardDraft'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await drafts.remove(draftKey);
    navigation.goBack();
  }

  return <Button variant="link" label={t('common.discard')} onPress={discardDraft} />;
}
