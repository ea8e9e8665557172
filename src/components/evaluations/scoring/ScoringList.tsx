import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import type { Evaluation } from '@/utils/evaluationSteps';
import { ScoreRow } from '../ScoreRow';

const MIN_MARKED_GAP = 2;

interface ScoringListProps {
  evaluation: Evaluation;
  stepForm: StepForm;
}

function EarlierScores({
  evaluation,
  stepForm,
  criterionId,
}: ScoringListProps & { criterionId: string }) {
  const { t } = useTranslation();
  const score = stepForm.content.scores[criterionId];
  const selfScore = evaluation.selfScores?.[criterionId];
  const gap = score && selfScore ? Math.abs(score - selfScore) : 0;
  return (
    <>
      {gap >= MIN_MARKED_GAP && (
        <Badge label={t('evaluations.scoring.gap', { count: gap })} tone="warning" />
      )}
      <Badge label={t('evaluations.scoring.self', { score: selfScore })} />
      {stepForm.step === 'final' && (
        <Badge
          label={t('evaluations.scoring.first', { score: evaluation.firstScores?.[criterionId] })}
          tone="info"
        />
      )}
    </>
  );
}

/** A final draft outlives a send-back, so its scores can predate the first-level scores that are shown. */
function FirstLevelComparison({ evaluation, stepForm }: ScoringListProps) {
  const { t } = useTranslation();
  const firstScores = evaluation.firstScores ?? {};
  const { scores } = stepForm.content;
  const count = evaluation.criteria.filter(({ id }) => scores[id] !== firstScores[id]).length;
  return (
    <Row style={styles.comparison}>
      <Text variant="caption" color={count > 0 ? 'warning' : 'secondary'} fill>
        {t('evaluations.scoring.differences', { count })}
      </Text>
      <Button
        variant="link"
        label={t('evaluations.scoring.reset')}
        accessibilityLabel={t('evaluations.scoring.resetLabel')}
        isDisabled={count === 0}
        onPress={() => stepForm.form.setValue('scores', firstScores)}
      />
    </Row>
  );
}

export function ScoringList(props: ScoringListProps) {
  const { evaluation, stepForm } = props;
  return (
    <ListGroup>
      {stepForm.step === 'final' && <FirstLevelComparison {...props} />}
      {evaluation.criteria.map((criterion) => (
        <ScoreRow
          key={criterion.id}
          criterion={criterion}
          value={stepForm.content.scores[criterion.id]}
          badges={<EarlierScores {...props} criterionId={criterion.id} />}
          note={evaluation.selfNotes[criterion.id]}
          onChange={(score) => stepForm.setScore(criterion.id, score)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ comparison: { paddingHorizontal: 16 } });
