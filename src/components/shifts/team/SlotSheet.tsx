import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { createSlotFormSchema, defaultSlot } from '@/forms/shiftForms';
import type { Schemas } from '@/services/api/types';
import { TimeRangeFields } from '../TimeRangeFields';
import { HeadcountFields } from './HeadcountFields';

type Slot = Schemas['ShiftSlot'];

interface SlotSheetProps {
  /** Absent for a new slot. */
  slot: Slot | undefined;
  /** Someone else has changed or removed `slot` since the sheet opened. */
  isStale: boolean;
  takenNames: string[];
  onSave(slot: Slot): Promise<void>;
  onRemove(slot: Slot): void;
  onClose(): void;
}

export function SlotSheet({
  slot,
  isStale,
  takenNames,
  onSave,
  onRemove,
  onClose,
}: SlotSheetProps) {
  const { t } = useTranslation();
  const form = useForm<Slot>({
    resolver: zodResolver(createSlotFormSchema(takenNames)),
    defaultValues: slot ?? defaultSlot,
  });
  return (
    <Sheet
      title={t(slot ? 'shifts.setup.editSlot' : 'shifts.setup.addSlot')}
      onClose={onClose}
      footer={
        <>
          {slot && (
            <Button
              label={t('common.remove')}
              icon="trash-2"
              variant="secondary"
              fill
              onPress={() => onRemove(slot)}
            />
          )}
          <Button
            label={t('common.save')}
            fill
            isLoading={form.formState.isSubmitting}
            onPress={form.handleSubmit((values) => onSave(values))}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('shifts.setup.slotName')}
        autoCapitalize="words"
      />
      <TimeRangeFields control={form.control} />
      <HeadcountFields control={form.control} />
      {isStale && (
        <Banner
          tone="warning"
          title={t('shifts.setup.slotChangedTitle')}
          message={t('shifts.setup.slotChangedMessage')}
        />
      )}
    </Sheet>
  );
}
