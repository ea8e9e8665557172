import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { useConfirm } from '@/contexts/FeedbackContext';

interface RecordActionsProps {
  kind: 'videos' | 'posts';
  record: { title: string; allowedActions: string[] };
  onEdit(): void;
  /** Called after the user has confirmed. */
  onDelete(): void;
}

/** The header buttons of a video or a post. */
export function RecordActions({ kind, record, onEdit, onDelete }: RecordActionsProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t(`learning.${kind}.deleteTitle`, { title: record.title }),
      message: t(`learning.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <>
      {record.allowedActions.includes('edit') && (
        <IconButton icon="edit-2" label={t(`learning.${kind}.edit`)} onPress={onEdit} />
      )}
      {record.allowedActions.includes('delete') && (
        <IconButton icon="trash-2" label={t(`learning.${kind}.delete`)} onPress={confirmDeletion} />
      )}
    </>
  );
}
