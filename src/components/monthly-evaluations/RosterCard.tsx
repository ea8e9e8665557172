import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/api/useDraft';
import { useEditMinutesLeft } from '@/hooks/monthly-evaluations/useEditMinutesLeft';
import type { RosterEntry } from '@/hooks/monthly-evaluations/useMonthlyRoster';
import { formatDuration, formatScore, joinDetails } from '@/utils/format';
import { formatPreviousScore, getRecordKey } from '@/utils/monthlyEvaluations';

function RosterStatus({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const hasDraft = useDraft(getRecordKey(entry)) !== undefined;
  const { evaluation, previous } = entry;
  if (entry.pending) return <PendingBadge />;
  if (evaluation) {
    return <Badge label={formatScore(evaluation.weightedScore)} tone="success" icon="check" />;
  }
  if (!entry.criteriaSet) return <Badge label={t('monthlyEvaluations.roster.noCriteria')} />;
  if (hasDraft) return <Badge label={t('monthlyEvaluations.roster.draft')} tone="info" />;
  if (!previous) return <Icon name="chevron-right" />;
  return (
    <Text variant="caption" color="secondary">
      {formatPreviousScore(entry.month, formatScore(previous.weightedScore))}
    </Text>
  );
}

interface RosterCardProps {
  entry: RosterEntry;
  showsStore: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function RosterCard({ entry, showsStore, ...cardProps }: RosterCardProps) {
  const { t } = useTranslation();
  const minutesLeft = useEditMinutesLeft(entry.evaluation);
  const { gradeName, courseName } = entry.evaluation ?? entry;
  return (
    <ItemCard
      {...cardProps}
      title={entry.userName}
      description={
        minutesLeft > 0
          ? t('monthlyEvaluations.timeLeft', { duration: formatDuration(minutesLeft) })
          : joinDetails(showsStore && entry.storeName, gradeName, courseName)
      }
      leading={<Avatar name={entry.userName} />}
      trailing={<RosterStatus entry={entry} />}
    />
  );
}
