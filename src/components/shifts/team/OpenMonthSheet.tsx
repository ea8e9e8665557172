import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { MonthSwitcher } from '@/components/ui/MonthCalendar';
import { Sheet } from '@/components/ui/Sheet';
import type { MonthFormValues } from '@/forms/shiftForms';
import { useOpenMonth } from '@/hooks/shifts/useShiftMonths';
import { useToday } from '@/hooks/useNow';
import { addMonths, getMonth } from '@/utils/dates';
import { formatMonth } from '@/utils/format';
import { suggestDeadline } from '@/utils/shifts';
import { DeadlineField } from '../DeadlineField';

interface OpenMonthSheetProps {
  store: { id: string; timeZone: string };
  openedMonths: string[];
  onClose(): void;
}

export function OpenMonthSheet({ store, openedMonths, onClose }: OpenMonthSheetProps) {
  const { t } = useTranslation();
  const today = useToday(store.timeZone);
  const { openMonth, isSending } = useOpenMonth(store.id);
  const latestMonth = openedMonths.reduce((a, b) => (a > b ? a : b), getMonth(today));
  const initialMonth = addMonths(latestMonth, 1);
  const form = useForm<MonthFormValues>({
    defaultValues: { month: initialMonth, prefDeadline: suggestDeadline(initialMonth, today) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'month' });

  const submit = form.handleSubmit(async (values) => {
    const outcome = await openMonth(values, form);
    if (outcome.status !== 'refused') onClose();
  });

  return (
    <Sheet
      title={t('shifts.team.openMonth')}
      subtitle={t('shifts.team.openHint')}
      onClose={onClose}
      footer={
        <Button
          label={t('shifts.team.openNamed', { month: formatMonth(field.value, 'month') })}
          fill
          isLoading={isSending}
          onPress={submit}
        />
      }
    >
      <MonthSwitcher
        month={field.value}
        minMonth={getMonth(today)}
        onChange={(month) => form.reset({ month, prefDeadline: suggestDeadline(month, today) })}
      />
      <FieldError message={fieldState.error?.message} />
      <DeadlineField control={form.control} />
    </Sheet>
  );
}
