import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useMonthWrites } from '@/hooks/shifts/useShiftMonths';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { addDays } from '@/utils/dates';
import { formatMonth } from '@/utils/format';
import { DeadlineField } from '../DeadlineField';

interface DeadlineSheetProps {
  shiftMonth: Schemas['ShiftMonth'];
  onClose(): void;
}

export function DeadlineSheet({ shiftMonth, onClose }: DeadlineSheetProps) {
  const { t } = useTranslation();
  const yesterday = addDays(useToday(shiftMonth.timeZone), -1);
  const { moveDeadline, isSending } = useMonthWrites(shiftMonth);
  const form = useForm({ defaultValues: { prefDeadline: shiftMonth.prefDeadline } });

  async function saveDeadline(prefDeadline: string) {
    const outcome = await moveDeadline(prefDeadline, form);
    if (outcome.status !== 'refused') onClose();
  }

  return (
    <Sheet
      title={t('shifts.deadline.title')}
      subtitle={formatMonth(shiftMonth.month)}
      onClose={onClose}
      footer={
        <>
          {shiftMonth.status === 'collecting' && (
            <Button
              label={t('shifts.deadline.closeNow')}
              variant="secondary"
              fill
              isDisabled={isSending}
              onPress={() => saveDeadline(yesterday)}
            />
          )}
          <Button
            label={t('common.save')}
            fill
            isLoading={isSending}
            onPress={form.handleSubmit(({ prefDeadline }) => saveDeadline(prefDeadline))}
          />
        </>
      }
    >
      <DeadlineField control={form.control} />
    </Sheet>
  );
}
