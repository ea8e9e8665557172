import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, type ListRowProps } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDayMark } from '@/hooks/hygiene/useDayMark';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/format';
import { dayStyles } from './dayStyles';

interface DaySheetProps {
  storeId: string;
  day: Schemas['HygieneDay'];
  /** Given when `day` is the current hygiene day. */
  onOpenToday?(): void;
  onClose(): void;
}

/** The actions for a day without a check. */
export function DaySheet({ storeId, day, onOpenToday, onClose }: DaySheetProps) {
  const { t } = useTranslation();
  const { isMarkedClosed, isPending, markDay } = useDayMark(storeId, day);

  function toggleMark() {
    onClose();
    void markDay(!isMarkedClosed);
  }

  function getClosureRow(): ListRowProps {
    if (day.closure === 'weekday') {
      return {
        ...dayStyles.closed,
        title: t('hygiene.day.closedWeekday'),
        description: t('hygiene.day.closedWeekdayDescription'),
      };
    }
    const action = isMarkedClosed ? 'unmark' : 'mark';
    return {
      icon: isMarkedClosed ? 'rotate-ccw' : dayStyles.closed.icon,
      title: t(`hygiene.day.${action}`),
      description: t(`hygiene.day.${action}Description`),
      onPress: toggleMark,
    };
  }

  return (
    <Sheet
      title={formatDate(day.date, 'long')}
      subtitle={isPending ? t('common.pending') : t(`hygiene.history.statuses.${day.status}`)}
      onClose={onClose}
    >
      <ListGroup>
        {onOpenToday && (
          <ListRow {...dayStyles.open} title={t('hygiene.day.fillIn')} onPress={onOpenToday} />
        )}
        <ListRow {...getClosureRow()} hidesChevron />
      </ListGroup>
    </Sheet>
  );
}
