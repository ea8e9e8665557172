import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { playTapHaptic } from '@/utils/haptics';
import { getScoreDescription, getScoreName, SCORE_VALUES } from '@/utils/scores';

export interface ScoreInputProps {
  criterion: Schemas['Criterion'];
  value: number | undefined;
  onChange(score: number): void;
}

/** The five scores of a criterion, each with its name and meaning. */
export function ScoreLevelList({ criterion, value, onChange }: ScoreInputProps) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={criterion.title} gap={6}>
      {SCORE_VALUES.map((score) => {
        const isChecked = score === value;
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={isChecked}
            style={[styles.level, isChecked && styles.checkedLevel]}
            onPress={() => {
              playTapHaptic();
              onChange(score);
            }}
          >
            <View style={[styles.number, isChecked && styles.checkedNumber]}>
              <Text
                variant="label"
                color={isChecked ? 'onPrimary' : 'primary'}
                maxFontSizeMultiplier={1.3}
              >
                {score}
              </Text>
            </View>
            <Column gap={0} fill>
              <Row>
                <Text variant="label" fill>
                  {getScoreName(score)}
                </Text>
                {isChecked && <Icon name="check" size={18} color="accent" />}
              </Row>
              <Text variant="caption" color="secondary">
                {getScoreDescription(score, criterion.levelDescriptions)}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

/** The scores of a criterion in a sheet, which closes once one is picked. */
export function ScoreLevelSheet({
  onChange,
  onClose,
  ...props
}: ScoreInputProps & { onClose(): void }) {
  return (
    <Sheet title={props.criterion.title} subtitle={props.criterion.description} onClose={onClose}>
      <ScoreLevelList
        {...props}
        onChange={(score) => {
          onChange(score);
          onClose();
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  level: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  checkedLevel: { borderColor: colors.accent, backgroundColor: colors.selected },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  checkedNumber: { backgroundColor: colors.primary },
}));
