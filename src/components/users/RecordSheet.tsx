import type { ReactNode } from 'react';
import type { Control, DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useDraftForm } from '@/hooks/api/useDraft';
import {
  getRecordDraftKey,
  useRecordWrites,
  type RecordKind,
  type RecordValues,
} from '@/hooks/users/useUserRecords';
import type { Schemas } from '@/services/api/types';
import { playTapHaptic } from '@/utils/haptics';

interface RecordSheetProps<Values extends RecordValues> {
  kind: RecordKind;
  user: Schemas['User'];
  /** Omitted for a new record. */
  recordId?: string;
  canDelete: boolean;
  title: string;
  schema: z.ZodType<Values, Values>;
  defaultValues: Values;
  getRecordTitle(values: Values): string;
  renderFields(control: Control<Values, unknown, Values>): ReactNode;
  onClose(): void;
}

/** The form of a career entry, qualification or interview. Closing it keeps what was typed as a draft. */
export function RecordSheet<Values extends RecordValues>(props: RecordSheetProps<Values>) {
  const { kind, user, recordId, schema, defaultValues, getRecordTitle, onClose } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { saveRecord, deleteRecord, isSending } = useRecordWrites(kind, user, recordId);
  const draftKey = getRecordDraftKey(kind, user.id, recordId);
  const form = useDraftForm({
    draftKey,
    schema,
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  const save = form.handleSubmit(async (values) => {
    playTapHaptic();
    const outcome = await saveRecord(getRecordTitle(values), values, form);
    if (outcome.status !== 'refused') onClose();
  });

  async function confirmAndDelete(id: string) {
    const name = getRecordTitle(defaultValues);
    const isConfirmed = await confirm({
      title: t('users.records.deleteTitle', { name }),
      message: t('users.records.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteRecord(name, id)).status !== 'refused') onClose();
  }

  return (
    <Sheet
      title={props.title}
      subtitle={user.displayName}
      onClose={onClose}
      footer={
        <>
          {recordId && props.canDelete && (
            <Button
              label={t('common.delete')}
              icon="trash-2"
              variant="secondary"
              isDisabled={isSending}
              onPress={() => confirmAndDelete(recordId)}
            />
          )}
          <Button label={t('common.save')} fill isLoading={isSending} onPress={save} />
        </>
      }
    >
      <DraftNotice draftKey={draftKey} onDiscard={onClose} />
      {props.renderFields(form.control)}
    </Sheet>
  );
}
