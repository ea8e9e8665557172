import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import type { Board } from '@/utils/shiftBoard';
import { getAvailableRange, type DayPreference, type TimeRange } from '@/utils/shifts';
import { ChipGroup } from '../ChipGroup';

interface RangePresetsProps {
  slots: Board['slots'];
  preference: DayPreference | undefined;
  value: TimeRange;
  onChange(range: TimeRange): void;
}

/** The person's offered hours and the store's slots, each one tap away. */
export function RangePresets({ slots, preference, value, onChange }: RangePresetsProps) {
  const { t } = useTranslation();
  const offeredRange = getAvailableRange(preference);
  const presets = offeredRange
    ? [{ ...offeredRange, name: t('shifts.assign.preference') }, ...slots]
    : slots;
  if (presets.length === 0) return null;
  return (
    <ChipGroup>
      {presets.map(({ name, start, end }, index) => (
        <Chip
          key={index}
          label={name}
          isSelected={start === value.start && end === value.end}
          onPress={() => onChange({ start, end })}
        />
      ))}
    </ChipGroup>
  );
}
