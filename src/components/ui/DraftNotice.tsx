import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { useDraft } from '@/hooks/api/useDraft';
import { Hint } from './Banner';
import { Button } from './Button';
import { Column, Row } from './Layout';

interface DraftProps {
  draftKey: string;
  /** Called after the draft is removed, to close or reset its form. */
  onDiscard(): void;
}

/** Shown while the draft exists. */
export function DiscardDraftButton({ draftKey, onDiscard }: DraftProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { drafts } = useSession();
  if (useDraft(draftKey) === undefined) return null;

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: t('common.draft.discardTitle'),
      message: t('common.draft.discardMessage'),
      confirmLabel: t('common.draft.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await drafts.remove(draftKey);
    onDiscard();
  }

  return <Button variant="link" label={t('common.discard')} onPress={confirmAndDiscard} />;
}

/** Shown when a form opens on a stored draft instead of the saved values, until that draft is sent or discarded. */
export function DraftNotice(props: DraftProps) {
  const { t } = useTranslation();
  const hasDraft = useDraft(props.draftKey) !== undefined;
  const [isRestored, setIsRestored] = useState(hasDraft);
  if (isRestored && !hasDraft) setIsRestored(false);
  if (!isRestored) return null;

  return (
    <Row>
      <Column fill>
        <Hint icon="edit-3" message={t('common.draft.restored')} />
      </Column>
      <DiscardDraftButton {...props} />
    </Row>
  );
}
