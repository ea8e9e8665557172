import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { timeRangeSchema } from '@/forms/shiftForms';
import type { Schemas } from '@/services/api/types';
import { formatRange } from '@/utils/format';
import { DEFAULT_TIME_RANGE, type TimeRange } from '@/utils/shifts';
import { TimeRangeFields } from '../TimeRangeFields';

interface AvailableHoursSheetProps {
  selectedCount: number;
  slots: Schemas['ShiftPreference']['slots'];
  initialRange: TimeRange | undefined;
  /** No range means any time. */
  onChoose(range?: TimeRange): void;
  onClose(): void;
}

export function AvailableHoursSheet(props: AvailableHoursSheetProps) {
  const { selectedCount, slots, initialRange, onChoose, onClose } = props;
  const { t } = useTranslation();
  const form = useForm<TimeRange>({
    resolver: zodResolver(timeRangeSchema),
    defaultValues: initialRange ?? DEFAULT_TIME_RANGE,
  });
  return (
    <Sheet
      title={t('shifts.preferences.whenAvailable')}
      subtitle={t('shifts.preferences.selectedCount', { count: selectedCount })}
      onClose={onClose}
      footer={
        <Button
          label={t('shifts.preferences.useHours')}
          fill
          onPress={form.handleSubmit((range) => onChoose(range))}
        />
      }
    >
      <ListGroup>
        <ListRow title={t('shifts.anyTime')} onPress={onChoose} />
        {slots.map(({ name, start, end }) => (
          <ListRow
            key={name}
            title={name}
            trailing={<Text color="secondary">{formatRange(start, end)}</Text>}
            onPress={() => onChoose({ start, end })}
          />
        ))}
      </ListGroup>
      <Text variant="overline" color="secondary">
        {t('shifts.preferences.otherHours')}
      </Text>
      <TimeRangeFields control={form.control} />
    </Sheet>
  );
}
