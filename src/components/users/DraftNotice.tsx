import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';

/** Shown when a form opens on a stored draft instead of the saved values. */
export function DraftNotice({ draftKey, onDiscard }: { draftKey: string; onDiscard(): void }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const confirm = useConfirm();
  const [wasRestored] = useState(() => drafts.get(draftKey) !== undefined);
  if (!wasRestored) return null;

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: t('users.records.discardTitle'),
      message: t('users.records.deleteMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await drafts.remove(draftKey);
    onDiscard();
  }

  return (
    <Row>
      <Column fill>
        <Hint icon="edit-3" message={t('users.records.draftRestored')} />
      </Column>
      <Button variant="link" label={t('common.discard')} onPress={confirmAndDiscard} />
    </Row>
  );
}
