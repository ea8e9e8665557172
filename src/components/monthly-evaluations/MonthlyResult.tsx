import { useTranslation } from 'react-i18next';
import { NoteCard } from '@/components/evaluations/NoteCard';
import { WeightedScore } from '@/components/evaluations/WeightedScore';
import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import { addMonths } from '@/utils/dates';
import { formatInstantDate, formatMonth, joinDetails } from '@/utils/format';
import { MAX_SCORE } from '@/utils/scores';
import { UnsavedInputNotice } from './UnsavedInputNotice';

interface MonthlyResultProps {
  evaluation: Schemas['MonthlyEvaluation'];
  /** The month before, if it has an evaluation. */
  previous: { weightedScore: number } | null | undefined;
}

/** An evaluation that the user cannot edit. */
export function MonthlyResult({ evaluation, previous }: MonthlyResultProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { evaluatorName: name, gradeName, courseName, scores } = evaluation;
  const isOwn = evaluation.userId === user.id;
  const month = formatMonth(evaluation.month);
  const previousMonth = formatMonth(addMonths(evaluation.month, -1), 'month');
  const baseline = previous ? { name: previousMonth, score: previous.weightedScore } : undefined;

  return (
    <Screen
      title={isOwn ? month : evaluation.userName}
      subtitle={joinDetails(!isOwn && month, gradeName, courseName)}
      actions={
        evaluation.locked && <Badge label={t('monthlyEvaluations.result.locked')} icon="lock" />
      }
    >
      <UnsavedInputNotice evaluation={evaluation} />
      <Card>
        <WeightedScore score={evaluation.weightedScore} baseline={baseline} />
      </Card>
      {evaluation.note !== '' && (
        <NoteCard
          label={t('monthlyEvaluations.result.noteBy', { name })}
          text={evaluation.note}
          edge="info"
        />
      )}
      <Section title={t('evaluations.result.byCriterion')}>
        <Card>
          {evaluation.criteria.map(({ id, title, weight }) => (
            <Column key={id} gap={6}>
              <Row>
                <Text variant="label" fill>
                  {title}
                </Text>
                <Text variant="caption" color="secondary">
                  {t('evaluations.weight', { weight })}
                </Text>
                <Text variant="cardTitle">{scores[id]}</Text>
              </Row>
              <ProgressBar
                label={t('monthlyEvaluations.result.criterionScore', { title, score: scores[id] })}
                fraction={(scores[id] ?? 0) / MAX_SCORE}
              />
            </Column>
          ))}
        </Card>
      </Section>
      <Hint
        icon="edit-3"
        message={t('monthlyEvaluations.result.writtenBy', {
          name,
          date: formatInstantDate(evaluation.createdAt, user.timeZone),
        })}
      />
      <Hint message={t('monthlyEvaluations.contextOnly')} />
    </Screen>
  );
}
