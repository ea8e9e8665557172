import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface NumberStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  onChange(value: number): void;
}

/** A whole number that can be stepped or typed. Typing can leave it below `min`, so the form still validates it. */
export function NumberStepper({
  label,
  value,
  min,
  max,
  step = 1,
  unit,
  onChange,
}: NumberStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const digitCount = String(max).length;
  return (
    <Row gap={2}>
      <IconButton
        icon="minus"
        variant="secondary"
        label={t('common.decreaseNamed', { name: label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, (Math.ceil(value / step) - 1) * step))}
      />
      <Row gap={0} justify="center" style={styles.value}>
        <TextInput
          aria-label={label}
          inputMode="numeric"
          // Adds a Done button to iOS's number pad, which has no return key.
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={String(value)}
          onChangeText={(text) => onChange(Math.min(max, Number(text.replace(/\D/g, ''))))}
          style={[
            styles.input,
            { width: digitCount * 10 + 6, textAlign: unit ? 'right' : 'center' },
          ]}
        />
        {unit ? (
          <Text variant="cardTitle" maxFontSizeMultiplier={1.2} style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </Row>
      <IconButton
        icon="plus"
        variant="secondary"
        label={t('common.increaseNamed', { name: label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, (Math.floor(value / step) + 1) * step))}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  value: { minWidth: TOUCH_TARGET },
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: 16,
    fontWeight: '600',
    color: colors.text,
  },
  unit: { paddingRight: 12 },
}));
