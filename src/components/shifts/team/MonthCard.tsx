import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { getMonthKey } from '@/hooks/shifts/useShiftMonths';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatDate, formatMonth, joinDetails } from '@/utils/format';

const statusStyles = {
  collecting: { tone: 'violet', icon: 'inbox' },
  drafting: { tone: 'info', icon: 'edit-3' },
  confirmed: { tone: 'success', icon: 'check-circle' },
} as const;

export function MonthCard({ shiftMonth }: { shiftMonth: Schemas['ShiftMonth'] }) {
  const { id, month, status, prefDeadline, shiftCount, submittedCount, memberCount } = shiftMonth;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPending = useIsPending(getMonthKey(id));
  const { tone, icon } = statusStyles[status];
  return (
    <ItemCard
      title={formatMonth(month)}
      description={joinDetails(
        t('shifts.shiftCount', { count: shiftCount }),
        status === 'collecting' && t('shifts.preferences.due', { date: formatDate(prefDeadline) }),
        status === 'drafting' && t('shifts.team.readyToConfirm'),
      )}
      edge={status === 'confirmed' ? undefined : tone}
      leading={<IconTile name={icon} tone={tone} />}
      trailing={
        isPending ? <PendingBadge /> : <Badge label={t(`shifts.statuses.${status}`)} tone={tone} />
      }
      onPress={() => navigation.navigate('ShiftBoard', { shiftMonthId: id })}
    >
      {status !== 'confirmed' && (
        <ProgressBar
          showsLabel
          tone={tone}
          label={t('shifts.team.submittedOf', { part: submittedCount, total: memberCount })}
          fraction={submittedCount / memberCount}
        />
      )}
    </ItemCard>
  );
}
