import { useTranslation } from 'react-i18next';
import { RatingBadge } from '@/components/evaluations/RatingBadge';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatScore, joinDetails } from '@/utils/format';
import { isOutlier } from '@/utils/periods';
import { CheckboxCard } from './CheckboxCard';
import { TendencyBadge } from './TendencyScale';

interface FinalizationCardProps {
  candidate: Schemas['FinalizationCandidate'];
  isChecked: boolean;
  onToggle(): void;
}

export function FinalizationCard({ candidate, ...checkboxProps }: FinalizationCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, userName, selfScore, evaluatorTendency } = candidate;
  return (
    <CheckboxCard
      {...checkboxProps}
      title={userName}
      description={joinDetails(
        candidate.storeName,
        t('periods.evaluatorName', { name: candidate.evaluatorName }),
      )}
      action={
        <IconButton
          icon="chevron-right"
          label={t('periods.openEvaluationOf', { name: userName })}
          onPress={() => navigation.push('Evaluations', { selectedId: id })}
        />
      }
    >
      <RatingBadge rating={candidate.rating} score={candidate.firstScore} />
      {selfScore !== null && (
        <Text variant="caption" color="secondary">
          {t('periods.finalization.selfScore', { score: formatScore(selfScore) })}
        </Text>
      )}
      {isOutlier(evaluatorTendency) && <TendencyBadge tendency={evaluatorTendency} />}
    </CheckboxCard>
  );
}
