import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { RosterEntry } from '@/hooks/monthly-evaluations/useMonthlyEvaluations';
import type { Schemas } from '@/services/api/types';
import { addMonths } from '@/utils/dates';
import { formatMonth, formatScore, joinDetails } from '@/utils/format';
import { computeRunningScore, countScored, type Scores } from '@/utils/scores';

interface MonthlyFormSummaryProps {
  entry: RosterEntry;
  criteria: Schemas['Criterion'][];
  scores: Scores;
}

/** Names the person below the header, where the toast of "Save and next" does not cover it. */
export function MonthlyFormSummary({ entry, criteria, scores }: MonthlyFormSummaryProps) {
  const { t } = useTranslation();
  const scoredCount = countScored(criteria, scores);
  const runningScore = computeRunningScore(criteria, scores);
  return (
    <Column gap={8}>
      <Row gap={12}>
        <Avatar name={entry.userName} size={44} />
        <Column gap={0} fill>
          <Text role="heading" variant="section" numberOfLines={2}>
            {entry.userName}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(entry.gradeName, entry.courseName)}
          </Text>
        </Column>
        <Column gap={0} align="flex-end">
          <Text variant="title" color="accent">
            {runningScore === null ? '–' : formatScore(runningScore)}
          </Text>
          {entry.previous && (
            <Text variant="caption" color="secondary">
              {t('monthlyEvaluations.previousScore', {
                month: formatMonth(addMonths(entry.month, -1), 'monthShort'),
                score: formatScore(entry.previous.weightedScore),
              })}
            </Text>
          )}
        </Column>
      </Row>
      <ProgressBar
        showsLabel
        label={t('monthlyEvaluations.form.scored', { scoredCount, totalCount: criteria.length })}
        fraction={scoredCount / criteria.length}
      />
    </Column>
  );
}
