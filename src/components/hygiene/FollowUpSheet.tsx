import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import {
  followUpFormSchema,
  MAX_NOTE_LENGTH,
  requiredFollowUpFormSchema,
} from '@/forms/hygieneCheckForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import { getFlagKey, useFlagWrites, type FollowUpAction } from '@/hooks/hygiene/useFlags';
import type { Schemas } from '@/services/api/types';

interface FollowUpSheetProps {
  flag: Schemas['HygieneFlag'];
  action: FollowUpAction;
  onClose(): void;
}

export function FollowUpSheet({ flag, action, onClose }: FollowUpSheetProps) {
  const { t } = useTranslation();
  const { addFollowUp, isSending } = useFlagWrites(flag);
  const form = useDraftForm({
    draftKey: getFlagKey(flag.id),
    schema: action === 'noted' ? requiredFollowUpFormSchema : followUpFormSchema,
    defaultValues: { note: '' },
  });

  const submit = form.handleSubmit(async ({ note }) => {
    const outcome = await addFollowUp(action, note);
    if (outcome.status !== 'refused') onClose();
  });

  return (
    <Sheet
      title={t(`hygiene.flags.sheetTitles.${action}`)}
      subtitle={flag.item.label}
      onClose={onClose}
      footer={
        <Button
          label={t(`hygiene.flags.confirmLabels.${action}`)}
          fill
          isLoading={isSending}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t(`hygiene.flags.noteLabels.${action}`)}
        hint={t('hygiene.flags.noteHint')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
