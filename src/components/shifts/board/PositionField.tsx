import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/TextField';
import type { ShiftFormValues } from '@/forms/shiftForms';
import { ChipGroup } from '../ChipGroup';

interface PositionFieldProps {
  control: Control<ShiftFormValues>;
  positions: string[];
}

/** The store's positions as chips, or free text in a store that has none. */
export function PositionField({ control, positions }: PositionFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'position' });
  const label = t('shifts.position');
  if (positions.length === 0) {
    return (
      <FormTextField
        control={control}
        name="position"
        label={t('common.optionalLabel', { label })}
        autoCapitalize="words"
      />
    );
  }
  // A shift keeps a position that was since removed from the set-up.
  const names = [...new Set([...positions, field.value])].filter(Boolean);
  return (
    <Field label={label}>
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === field.value}
            onPress={() => field.onChange(name === field.value ? '' : name)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
