import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { formatScore } from '@/utils/format';
import { computeRunningScore, countScored, type Scores } from '@/utils/scores';

interface RunningScoreProps {
  criteria: Schemas['Criterion'][];
  scores: Scores;
}

/** How many criteria are scored, and their weighted score so far. Children go after the score. */
export function RunningScore({ criteria, scores, children }: PropsWithChildren<RunningScoreProps>) {
  const { t } = useTranslation();
  const count = countScored(criteria, scores);
  const score = computeRunningScore(criteria, scores);
  const scoreText = score === null ? '–' : formatScore(score);
  return (
    <Row gap={12}>
      <Column fill>
        <ProgressBar
          label={t('evaluations.scoredCount', { count, total: criteria.length })}
          fraction={count / criteria.length}
          showsLabel
        />
      </Column>
      <Text
        variant="section"
        aria-label={t('evaluations.scoring.runningScore', { score: scoreText })}
      >
        {scoreText}
      </Text>
      {children}
    </Row>
  );
}
