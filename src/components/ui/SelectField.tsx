import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { OptionSheet, type Option, type OptionListProps } from './OptionSheet';
import { Text } from './Text';
import type { FormBinding } from './TextField';
import { Touchable } from './Touchable';

type SelectFieldProps = FieldProps & { icon?: IconName; placeholder?: string };

export function SelectField<Value>({
  label,
  hint,
  error,
  icon,
  placeholder,
  ...listProps
}: SelectFieldProps & OptionListProps<Value>) {
  const { t } = useTranslation();
  const styles = useFieldBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selected = listProps.options.find((option) => option.value === listProps.value);
  const text = selected?.label ?? placeholder ?? t('common.select');
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[styles.box, !!error && styles.invalid]}
        onPress={() => setIsOpen(true)}
      >
        {icon && <Icon name={icon} />}
        <Text variant="reading" color={selected ? 'primary' : 'secondary'} fill>
          {text}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && <OptionSheet {...listProps} title={label} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & SelectFieldProps & { options: Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
