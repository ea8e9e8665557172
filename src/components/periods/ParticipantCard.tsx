import { useTranslation } from 'react-i18next';
import { StageBadge } from '@/components/evaluations/StageBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Participant } from '@/hooks/periods/useParticipants';
import { formatDate, formatTimeAgo, joinDetails } from '@/utils/format';
import { CardDetails } from './CardDetails';
import { CheckboxCard } from './CheckboxCard';

interface ParticipantCardProps {
  participant: Participant;
  isPending: boolean;
  /** Undefined while the list is not selecting. */
  isChecked: boolean | undefined;
  onPress(): void;
}

export function ParticipantCard({
  participant,
  isPending,
  isChecked,
  onPress,
}: ParticipantCardProps) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const { userName, stage, dueDate, isOverdue, isCancelled, remindedAt } = participant;
  const description = joinDetails(
    participant.storeName,
    t('periods.evaluatorName', { name: participant.evaluatorName }),
  );
  const badges = (
    <>
      <StageBadge stage={stage} isCancelled={isCancelled} />
      {isPending && <PendingBadge />}
      {isOverdue && dueDate && (
        <Badge tone="danger" label={t('periods.people.wasDue', { date: formatDate(dueDate) })} />
      )}
      {!isOverdue && !isCancelled && dueDate && (
        <Text variant="caption" color="secondary">
          {t('periods.people.due', { date: formatDate(dueDate) })}
        </Text>
      )}
      {remindedAt && (
        <Badge
          icon="bell"
          label={t('periods.people.reminded', { time: formatTimeAgo(remindedAt, timeZone) })}
        />
      )}
    </>
  );

  return isChecked === undefined ? (
    <ItemCard
      title={userName}
      description={description}
      leading={<Avatar name={userName} />}
      trailing={<Icon name="more-horizontal" />}
      onPress={onPress}
    >
      <CardDetails>{badges}</CardDetails>
    </ItemCard>
  ) : (
    <CheckboxCard
      title={userName}
      description={description}
      isChecked={isChecked}
      onToggle={onPress}
    >
      {badges}
    </CheckboxCard>
  );
}
