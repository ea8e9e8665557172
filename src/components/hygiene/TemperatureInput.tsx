import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { useFieldBoxStyles } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { FormBinding } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { toggleSign } from '@/utils/temperature';
import { KITCHEN_TOUCH_TARGET } from './ResultPicker';

interface TemperatureInputProps {
  /** Read by screen readers. The caller draws the visible label and the error. */
  label: string;
  unit: Schemas['TemperatureLimit']['unit'];
  placeholder?: string;
}

/** The sign button covers the Android keyboards whose number pad has no working minus key. */
export function TemperatureInput<Values extends FieldValues, Output>({
  control,
  name,
  label,
  unit,
  placeholder,
}: FormBinding<Values, Output> & TemperatureInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control, name });

  return (
    <Row gap={10} align="stretch">
      <Touchable
        aria-label={t('hygiene.temperature.toggleSign', { name: label })}
        style={styles.sign}
        onPress={() => onChange(toggleSign(value))}
      >
        <Text variant="section">{t('hygiene.temperature.sign')}</Text>
      </Touchable>
      <View
        style={[
          boxStyles.box,
          styles.box,
          invalid && boxStyles.invalid,
          isFocused && boxStyles.focused,
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          // iOS's decimal pad has no minus key, and only one of the point and the comma.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          enterKeyHint="done"
          autoCorrect={false}
          maxLength={7}
          maxFontSizeMultiplier={2}
          placeholder={placeholder}
          placeholderTextColor={colors.inputBorder}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, value !== '' && styles.filledInput]}
        />
        <Text variant="section" color="secondary">
          {t('hygiene.temperature.unit', { unit })}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sign: {
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  box: { flex: 1, minHeight: KITCHEN_TOUCH_TARGET },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: 18,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  filledInput: { fontSize: 22, fontWeight: '600' },
}));
