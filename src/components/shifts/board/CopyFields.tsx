import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CopyInput } from '@/hooks/shifts/useShifts';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { toggleItem } from '@/utils/arrays';
import { addDays, addMonths, getDayOfMonth } from '@/utils/dates';
import { formatDate, formatRange } from '@/utils/format';
import { listWeekStarts } from '@/utils/shiftCopy';
import { ChipGroup } from '../ChipGroup';

interface CopyFieldsProps {
  month: string;
  input: CopyInput;
  onChange(change: Partial<CopyInput>): void;
}

function formatWeek(weekStart: string): string {
  return formatRange(formatDate(weekStart), formatDate(addDays(weekStart, 6)));
}

export function WeekCopyFields({
  month,
  input: { sourceDate, targetDates },
  onChange,
}: CopyFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        label={t('shifts.copy.from')}
        icon="calendar"
        options={listWeekStarts(addMonths(month, -1), month).map((value) => ({
          value,
          label: formatWeek(value),
        }))}
        value={sourceDate}
        onChange={(date) => onChange({ sourceDate: date })}
      />
      <Field label={t('shifts.copy.to')}>
        <ChipGroup>
          {listWeekStarts(month)
            .filter((date) => date !== sourceDate)
            .map((date) => (
              <Chip
                key={date}
                label={formatWeek(date)}
                isSelected={targetDates.includes(date)}
                onPress={() => onChange({ targetDates: toggleItem(targetDates, date) })}
              />
            ))}
        </ChipGroup>
      </Field>
    </>
  );
}

export function DayCopyFields({
  month,
  input: { sourceDate, targetDates },
  onChange,
}: CopyFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderDay(date: string) {
    const isChecked = targetDates.includes(date);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={formatDate(date, 'long')}
        disabled={date === sourceDate}
        style={[styles.day, isChecked && styles.checked, date === sourceDate && styles.source]}
        onPress={() => onChange({ targetDates: toggleItem(targetDates, date) })}
      >
        <Text
          variant="label"
          color={isChecked ? 'onPrimary' : 'primary'}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('shifts.copy.from')}
        value={sourceDate}
        onChange={(date) => date && onChange({ sourceDate: date })}
      />
      <Field label={t('shifts.copy.to')}>
        <MonthCalendar month={month} renderDay={renderDay} />
      </Field>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  checked: { backgroundColor: colors.primary },
  source: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.selected },
}));
