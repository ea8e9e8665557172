import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, FilterChip } from '@/components/ui/Chip';
import type { OptionListProps } from '@/components/ui/OptionSheet';

const MAX_CHIP_COUNT = 8;

type ChoiceChipsProps = OptionListProps<string | undefined> & { label: string };

/** A filter with "All" and one chip per option, or a menu when there are too many to scroll through. */
export function ChoiceChips({ label, options, value, onChange }: ChoiceChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {options.length > MAX_CHIP_COUNT ? (
        <FilterChip label={label} options={options} value={value} onChange={onChange} />
      ) : (
        [{ value: undefined, label: t('common.all') }, ...options].map((option) => (
          <Chip
            key={option.value ?? ''}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))
      )}
    </ChipRow>
  );
}
