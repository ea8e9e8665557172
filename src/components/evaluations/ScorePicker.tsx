import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { playTapHaptic } from '@/utils/haptics';
import { SCORE_VALUES } from '@/utils/scores';

interface ScorePickerProps {
  /** The criterion's title. Each option is read as "<label>: <score>". */
  label: string;
  value: number | undefined;
  onChange(score: number): void;
}

/** A row of the scores 1 to 5. It stretches in a column and takes its minimum width in a row. */
export function ScorePicker({ label, value, onChange }: ScorePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {SCORE_VALUES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          aria-label={t('evaluations.scoreOption', { title: label, score })}
          aria-checked={score === value}
          style={[styles.option, score === value && styles.checked]}
          onPress={() => {
            playTapHaptic();
            onChange(score);
          }}
        >
          <Text variant="cardTitle" color={score === value ? 'onPrimary' : 'secondary'}>
            {score}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  checked: { backgroundColor: colors.primary },
}));
