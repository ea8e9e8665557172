import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '@/contexts/PlatformContext';
import { IconButton } from './Button';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import type { FormBinding } from './TextField';
import { Touchable } from './Touchable';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Makes the field optional: it can be cleared to null, and starts from `initialValue` when set again. */
  optional?: { emptyLabel: string; initialValue: string };
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. The control itself is the platform's picker. */
export function DateTimeField(
  props: DateTimeFieldProps & { value: string | null; onChange(value: string | null): void },
) {
  const { mode, optional, value, onChange, ...fieldProps } = props;
  const { t } = useTranslation();
  const styles = useFieldBoxStyles();
  const { DateTimePicker } = usePlatform();
  const icon = <Icon name={mode === 'date' ? 'calendar' : 'clock'} />;
  const boxStyle = [styles.box, styles.withButton, !!fieldProps.error && styles.invalid];

  return (
    <Field {...fieldProps}>
      {value === null ? (
        <Touchable
          aria-label={`${fieldProps.label}: ${optional?.emptyLabel}`}
          style={boxStyle}
          onPress={() => onChange(optional?.initialValue ?? null)}
        >
          {icon}
          <Text variant="reading" color="secondary">
            {optional?.emptyLabel}
          </Text>
        </Touchable>
      ) : (
        <View style={boxStyle}>
          {icon}
          <Row fill>
            <DateTimePicker
              mode={mode}
              label={fieldProps.label}
              value={value}
              onChange={onChange}
            />
          </Row>
          {optional && (
            <IconButton
              icon="x"
              label={t('common.clearNamed', { name: fieldProps.label })}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      )}
    </Field>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & DateTimeFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
