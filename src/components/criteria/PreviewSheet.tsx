import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CriterionScoreCard } from '@/components/evaluations/CriterionScoreCard';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { getDisplayTitle, type Criterion } from '@/utils/criteria';
import { formatScore } from '@/utils/format';
import { computeRunningScore, type Scores } from '@/utils/scores';

function SelfEvaluationPreview({ criteria }: { criteria: Criterion[] }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [scores, setScores] = useState<Scores>({});
  const criterion = criteria[index];
  if (!criterion) return null;

  const runningScore = computeRunningScore(criteria, scores);
  return (
    <>
      <ProgressBar
        showsLabel
        label={t('criteria.preview.progress', { number: index + 1, count: criteria.length })}
        fraction={(index + 1) / criteria.length}
      />
      <CriterionScoreCard
        criterion={{ ...criterion, title: getDisplayTitle(criterion) }}
        value={scores[criterion.id]}
        onChange={(score) => setScores({ ...scores, [criterion.id]: score })}
      />
      <Hint
        message={
          runningScore === null
            ? t('criteria.preview.hint')
            : t('criteria.preview.runningScore', { score: formatScore(runningScore) })
        }
      />
      <Row gap={12}>
        <Button
          fill
          variant="secondary"
          label={t('criteria.preview.previous')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Button
          fill
          label={t('common.next')}
          trailingIcon="arrow-right"
          isDisabled={index === criteria.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </>
  );
}

export function PreviewSheet({ criteria, onClose }: { criteria: Criterion[]; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('criteria.preview.title')} onClose={onClose}>
      <SelfEvaluationPreview criteria={criteria} />
    </Sheet>
  );
}
