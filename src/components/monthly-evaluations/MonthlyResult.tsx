import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useCurrentUser, useSession } from '@/contexts/SessionContext';
import type { MonthlyEvaluationValues } from '@/forms/monthlyEvaluationForm';
import { useDraft } from '@/hooks/api/useDraft';
import { getRecordKey } from '@/hooks/monthly-evaluations/useMonthlyEvaluations';
import type { Schemas } from '@/services/api/types';
import { addMonths } from '@/utils/dates';
import { formatInstantDate, formatMonth, formatScore, joinDetails } from '@/utils/format';
import { MAX_SCORE } from '@/utils/scores';

interface MonthlyResultProps {
  evaluation: Schemas['MonthlyEvaluation'];
  previousScore: number | undefined;
}

function ChangeBadge({ evaluation, previousScore }: MonthlyResultProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'monthlyEvaluations.result' });
  if (previousScore === undefined) return null;
  const change = evaluation.weightedScore - previousScore;
  const values = {
    month: formatMonth(addMonths(evaluation.month, -1), 'month'),
    difference: formatScore(Math.abs(change)),
  };
  if (change === 0) return <Badge label={t('same', values)} />;
  return change > 0 ? (
    <Badge label={t('up', values)} tone="success" icon="trending-up" />
  ) : (
    <Badge label={t('down', values)} tone="warning" icon="trending-down" />
  );
}

/** Keeps input in view that came too late: the evaluation locked, or someone else saved theirs first. */
function UnsavedDraft({ evaluation }: Pick<MonthlyResultProps, 'evaluation'>) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const confirm = useConfirm();
  const draftKey = getRecordKey(evaluation);
  const draft = useDraft<MonthlyEvaluationValues>(draftKey);
  if (!draft) return null;

  const scoreSummary = joinDetails(
    ...evaluation.criteria.map(
      ({ id, title }) => id in draft.scores && `${title} ${draft.scores[id]}`,
    ),
  );

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('monthlyEvaluations.result.discardTitle'),
      message: t('monthlyEvaluations.result.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await drafts.remove(draftKey);
  }

  return (
    <Banner
      tone="warning"
      title={t('monthlyEvaluations.result.unsavedTitle')}
      message={t('monthlyEvaluations.result.unsavedMessage')}
    >
      <Column gap={8} fill align="flex-start">
        {[scoreSummary, draft.note].filter(Boolean).map((text) => (
          <Text key={text} selectable variant="label" color="warning">
            {text}
          </Text>
        ))}
        <Button label={t('common.discard')} variant="secondary" isCompact onPress={discardDraft} />
      </Column>
    </Banner>
  );
}

/** An evaluation that the user cannot edit. */
export function MonthlyResult({ evaluation, previousScore }: MonthlyResultProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { evaluatorName: name, gradeName, courseName, scores } = evaluation;
  const isOwn = evaluation.userId === user.id;
  const month = formatMonth(evaluation.month);

  return (
    <Screen
      title={isOwn ? month : evaluation.userName}
      subtitle={joinDetails(!isOwn && month, gradeName, courseName)}
      actions={
        evaluation.locked && <Badge label={t('monthlyEvaluations.result.locked')} icon="lock" />
      }
    >
      <UnsavedDraft evaluation={evaluation} />
      <Card>
        <Row wrap justify="space-between">
          <Column gap={0}>
            <Text variant="caption" color="secondary">
              {t('monthlyEvaluations.result.score')}
            </Text>
            <Row align="baseline" gap={6}>
              <Text variant="figure">{formatScore(evaluation.weightedScore)}</Text>
              <Text color="secondary">{t('monthlyEvaluations.result.outOf')}</Text>
            </Row>
          </Column>
          <ChangeBadge evaluation={evaluation} previousScore={previousScore} />
        </Row>
      </Card>
      {evaluation.note !== '' && (
        <Card edge="violet">
          <Column gap={2}>
            <Text variant="caption" color="secondary">
              {t('monthlyEvaluations.result.noteBy', { name })}
            </Text>
            <Text selectable variant="reading">
              {evaluation.note}
            </Text>
          </Column>
        </Card>
      )}
      <Section title={t('monthlyEvaluations.result.byCriterion')}>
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
