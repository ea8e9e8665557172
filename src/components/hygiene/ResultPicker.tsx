import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { playTapHaptic } from '@/utils/haptics';

/** Larger than the usual touch target, for wet or gloved hands. */
export const KITCHEN_TOUCH_TARGET = 56;

const choices = [
  { isOk: true, labelKey: 'hygiene.ok', icon: 'check', tone: 'success' },
  { isOk: false, labelKey: 'hygiene.ng', icon: 'x', tone: 'danger' },
] as const;

interface ResultPickerProps {
  name: string;
  value: boolean | null;
  isInvalid: boolean;
  onChange(isOk: boolean): void;
}

export function ResultPicker({ name, value, isInvalid, onChange }: ResultPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={name} gap={10}>
      {choices.map(({ isOk, labelKey, icon, tone }) => {
        const isChecked = value === isOk;
        const color = isChecked ? tone : 'secondary';
        return (
          <Touchable
            key={labelKey}
            role="radio"
            aria-checked={isChecked}
            aria-label={t('hygiene.checklist.answerLabel', { answer: t(labelKey), name })}
            style={[styles.choice, isInvalid && styles.invalid, isChecked && styles[tone]]}
            onPress={() => {
              playTapHaptic();
              onChange(isOk);
            }}
          >
            <Icon name={isChecked ? `${icon}-circle` : icon} size={22} color={color} />
            <Text variant="section" color={color}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    flex: 1,
    minHeight: KITCHEN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  invalid: { borderStyle: 'dashed', borderColor: colors.danger },
  success: { borderColor: colors.tones.success.edge, backgroundColor: colors.tones.success.fill },
  danger: { borderColor: colors.tones.danger.edge, backgroundColor: colors.tones.danger.fill },
}));
