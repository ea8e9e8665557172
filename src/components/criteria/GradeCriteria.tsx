import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hint } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { WeightBar } from '@/components/ui/WeightBar';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { joinDetails } from '@/utils/format';
import { SCORE_VALUES } from '@/utils/scores';
import { CriterionCard } from './CriterionCard';
import { IntroCard } from './IntroCard';

type MyCriterion = Schemas['MyCriterion'];
type NextGrade = NonNullable<Schemas['MyCriteria']['nextGrade']>;

function LatestScore({
  criterion: { latestScore, levelDescriptions },
}: {
  criterion: MyCriterion;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!latestScore)
    return (
      <Text variant="caption" color="secondary">
        {t('criteria.mine.notScored')}
      </Text>
    );

  const { score, periodName } = latestScore;
  const nextDescription = levelDescriptions[score];
  return (
    <Column gap={6} style={styles.latestScore}>
      <Row>
        <Text variant="caption" color="secondary" fill>
          {joinDetails(t('criteria.mine.latestScore'), periodName)}
        </Text>
        <Text variant="label">{t('criteria.mine.scoreSummary', { score })}</Text>
      </Row>
      <Row aria-hidden gap={3}>
        {SCORE_VALUES.map((value) => (
          <View key={value} style={[styles.step, value <= score && styles.reachedStep]} />
        ))}
      </Row>
      {nextDescription ? (
        <Hint
          icon="trending-up"
          message={t('criteria.mine.toReach', { score: score + 1, description: nextDescription })}
        />
      ) : null}
    </Column>
  );
}

export function CurrentGradeCriteria({
  gradeName,
  criteria,
}: {
  gradeName: string;
  criteria: MyCriterion[];
}) {
  const { t } = useTranslation();
  if (criteria.length === 0) {
    return (
      <EmptyState
        icon="target"
        title={t('criteria.mine.emptyTitle')}
        message={t('criteria.mine.emptyMessage')}
      />
    );
  }
  return (
    <Column gap={8}>
      <IntroCard
        title={t('criteria.mine.currentTitle', { name: gradeName })}
        message={t('criteria.mine.currentMessage')}
      >
        <WeightBar items={criteria} />
      </IntroCard>
      {criteria.map((criterion, index) => (
        <CriterionCard
          key={criterion.id}
          criterion={criterion}
          index={index}
          highlightedScore={criterion.latestScore?.score}
        >
          <LatestScore criterion={criterion} />
        </CriterionCard>
      ))}
    </Column>
  );
}

export function NextGradeCriteria({ gradeName, criteria }: NextGrade) {
  const { t } = useTranslation();
  const added = criteria.filter(({ currentWeight }) => currentWeight === null);
  const heavier = criteria.filter(
    ({ weight, currentWeight }) => weight > (currentWeight ?? weight),
  );
  const continuing = criteria.filter(({ weight, currentWeight }) => weight <= (currentWeight ?? 0));
  const groups = [
    { key: 'added', tone: 'success', members: added },
    { key: 'heavier', tone: 'info', members: heavier },
    { key: 'continuing', tone: 'neutral', members: continuing },
  ] as const;

  const formatWeight = ({ weight, currentWeight }: NextGrade['criteria'][number]) =>
    currentWeight === null || currentWeight === weight
      ? t('evaluations.percent', { weight })
      : t('criteria.changes.weight', { from: currentWeight, to: weight });

  return (
    <Column gap={16}>
      <IntroCard
        title={t('criteria.mine.nextTitle', { name: gradeName })}
        message={t('criteria.mine.nextSummary', {
          newCount: added.length,
          heavierCount: heavier.length,
        })}
      >
        <WeightBar items={criteria} />
      </IntroCard>
      {groups
        .filter(({ members }) => members.length > 0)
        .map(({ key, tone, members }) => (
          <Column key={key} gap={8}>
            <Text role="heading" variant="overline" color="secondary">
              {t(`criteria.mine.groups.${key}`)}
            </Text>
            {members.map((criterion) => (
              <CriterionCard
                key={criterion.id}
                criterion={criterion}
                index={criteria.indexOf(criterion)}
                badge={{ tone, label: formatWeight(criterion) }}
              />
            ))}
          </Column>
        ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  latestScore: { marginTop: 8 },
  step: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.divider },
  reachedStep: { backgroundColor: colors.accent },
}));
