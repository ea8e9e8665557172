import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { playTapHaptic } from '@/utils/haptics';
import { SCORE_VALUES } from '@/utils/scores';

interface ScoreLevelListProps {
  criterion: { title: string; description: string; weight: number; levelDescriptions: string[] };
  value: number | undefined;
  onChange(score: number): void;
}

/** The five scores of a criterion, each with its name and meaning. */
export function ScoreLevelList({ criterion, value, onChange }: ScoreLevelListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={criterion.title} gap={6}>
      {SCORE_VALUES.map((score, index) => {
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
                  {t(`evaluations.levels.score${score}.name`)}
                </Text>
                {isChecked && <Icon name="check" size={18} color="accent" />}
              </Row>
              <Text variant="caption" color="secondary">
                {criterion.levelDescriptions[index] ||
                  t(`evaluations.levels.score${score}.description`)}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

/** One criterion as the evaluated person scores it. Children, such as a note field, go below the scores. */
export function CriterionScoreCard({ children, ...props }: PropsWithChildren<ScoreLevelListProps>) {
  const { t } = useTranslation();
  const { title, description, weight } = props.criterion;
  return (
    <Card>
      <Column gap={4}>
        <Row align="flex-start">
          <Text role="heading" variant="section" fill>
            {title}
          </Text>
          <Badge label={t('evaluations.weight', { weight })} />
        </Row>
        <Text color="secondary">{description || t('evaluations.self.question')}</Text>
      </Column>
      <ScoreLevelList {...props} />
      {children}
    </Card>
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
