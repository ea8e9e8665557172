import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import { formatDate, formatDuration, formatRange, joinDetails } from '@/utils/format';
import { isOvernight } from '@/utils/shifts';
import { DateTile } from '../DateTile';

export function MyShiftCard({ shift, isPast }: { shift: Schemas['MyShift']; isPast?: boolean }) {
  const { t } = useTranslation();
  const { storeName } = useCurrentUser();
  return (
    <ItemCard
      title={formatRange(shift.start, shift.end)}
      description={joinDetails(
        formatDate(shift.date),
        shift.position,
        formatDuration(shift.minuteCount),
        shift.storeName !== storeName && shift.storeName,
      )}
      leading={<DateTile date={shift.date} tone={isPast ? 'neutral' : 'info'} />}
      trailing={
        <Column gap={4} align="flex-end">
          {shift.isChanged && <Badge label={t('shifts.mine.changed')} tone="warning" />}
          {isOvernight(shift) && <Badge label={t('shifts.overnight')} icon="moon" />}
        </Column>
      }
    />
  );
}
