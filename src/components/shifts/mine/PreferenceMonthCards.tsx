import { useTranslation } from 'react-i18next';
import { Badge, DueBadge, PendingBadge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useDraft } from '@/hooks/api/useDraft';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { getPreferenceKey } from '@/hooks/shifts/useShiftPreference';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatDate, formatMonth } from '@/utils/format';

type PreferenceMonth = Schemas['ShiftPreferenceMonth'];

function PreferenceMonthCard({ id, month, status, prefDeadline, submittedAt }: PreferenceMonth) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const isPending = useIsPending(getPreferenceKey(id));
  const hasDraft = useDraft(getPreferenceKey(id)) !== undefined;
  const monthName = formatMonth(month, 'month');
  const cardProps = {
    title: t('shifts.mine.preferences', { month: monthName }),
    leading: <IconTile name="calendar" tone="violet" />,
    onPress: () => navigation.navigate('ShiftPreferences', { shiftMonthId: id }),
  };

  if (status !== 'collecting') {
    return (
      <ItemCard
        {...cardProps}
        description={t('shifts.mine.closedMessage')}
        trailing={<Badge label={t('shifts.mine.closed')} icon="lock" />}
      />
    );
  }
  const isSubmitted = submittedAt !== null || isPending;
  if (isSubmitted && hasDraft) {
    return (
      <ItemCard
        {...cardProps}
        edge="warning"
        description={t('shifts.mine.unsentEdits', { date: formatDate(prefDeadline) })}
        trailing={<Badge label={t('shifts.preferences.unsentChanges')} tone="warning" />}
      />
    );
  }
  if (isSubmitted) {
    return (
      <ItemCard
        {...cardProps}
        description={t('shifts.mine.editableUntil', { date: formatDate(prefDeadline) })}
        trailing={
          isPending ? <PendingBadge /> : <Badge label={t('shifts.mine.submitted')} tone="success" />
        }
      />
    );
  }
  return (
    <ItemCard
      {...cardProps}
      edge="violet"
      title={t('shifts.mine.sendPreferences', { month: monthName })}
      description={t('shifts.mine.notSubmitted')}
      trailing={<DueBadge dueDate={prefDeadline} today={today} />}
    />
  );
}

/** Staff wait for a month to open. Whoever can open one is led to the team view. */
function NotOpenedCard({ hasShifts }: { hasShifts: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpenMonth = useCurrentUser().role !== 'staff';
  const openTeamView = () =>
    navigation.navigate('Tabs', { screen: 'ShiftsTab', params: { view: 'team' } }, { pop: true });
  return (
    <ItemCard
      title={t(hasShifts ? 'shifts.mine.nextNotOpened' : 'shifts.notOpened')}
      description={t(
        `shifts.mine.${canOpenMonth ? 'notOpenedManagerMessage' : 'notOpenedMessage'}`,
      )}
      leading={<IconTile name="calendar" tone="neutral" />}
      trailing={canOpenMonth && <Icon name="chevron-right" />}
      onPress={canOpenMonth ? openTeamView : undefined}
    />
  );
}

interface PreferenceMonthCardsProps {
  months: PreferenceMonth[];
  hasShifts: boolean;
}

export function PreferenceMonthCards({ months, hasShifts }: PreferenceMonthCardsProps) {
  return (
    <Column gap={8}>
      {months.map((month) => (
        <PreferenceMonthCard key={month.id} {...month} />
      ))}
      {months.length === 0 && <NotOpenedCard hasShifts={hasShifts} />}
    </Column>
  );
}
