import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, FigureCard } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useShareCalendar } from '@/hooks/shifts/useMyShifts';
import { useNow, useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { TWO_PANE_MIN_WIDTH } from '@/theme/metrics';
import { getMonth } from '@/utils/dates';
import { formatMonth, formatNumber } from '@/utils/format';
import { getShiftPhase, sumMinutes } from '@/utils/shifts';
import { ExpandableList } from '../ExpandableList';
import { ChangeCard } from '../ChangeCard';
import { NextShiftCard } from '../NextShiftCard';
import { MyMonth } from './MyMonth';
import { MyShiftCard } from './MyShiftCard';
import { PreferenceMonthCards } from './PreferenceMonthCards';

export function MyShiftsView({ shifts, changes, preferenceMonths }: Schemas['MyShifts']) {
  const { t } = useTranslation();
  const now = useNow();
  const thisMonth = getMonth(useToday());
  const { shareCalendar, isDownloading } = useShareCalendar();

  const month = formatMonth(thisMonth, 'monthShort');
  const monthShifts = shifts.filter(({ date }) => getMonth(date) === thisMonth);
  const upcomingCount = shifts.filter((shift) => getShiftPhase(shift, now) === 'upcoming').length;
  const [nextShift, ...laterShifts] = shifts.filter(
    (shift) => getShiftPhase(shift, now) !== 'past',
  );
  // A newcomer's first shifts are usually in the next month, where this one's calendar would be blank.
  const calendarMonth =
    nextShift && monthShifts.length === 0 ? getMonth(nextShift.date) : thisMonth;

  const schedule = (
    <>
      <Row align="stretch">
        <FigureCard
          label={t('shifts.mine.hoursIn', { month })}
          value={formatNumber(sumMinutes(monthShifts) / 60)}
        />
        <FigureCard label={t('shifts.mine.shiftsIn', { month })} value={monthShifts.length} />
        <FigureCard label={t('shifts.mine.upcoming')} value={upcomingCount} />
      </Row>
      {nextShift && <NextShiftCard shift={nextShift} />}
      <PreferenceMonthCards months={preferenceMonths} hasShifts={shifts.length > 0} />
      {changes.length > 0 && (
        <Section title={t('shifts.mine.changes')}>
          <ExpandableList
            items={changes}
            initialCount={2}
            renderItem={(change) => <ChangeCard key={change.id} change={change} />}
          />
        </Section>
      )}
      {laterShifts.length > 0 && (
        <Section title={t('shifts.mine.upcoming')}>
          <ExpandableList
            items={laterShifts}
            initialCount={5}
            renderItem={(shift) => <MyShiftCard key={shift.id} shift={shift} />}
          />
        </Section>
      )}
      {nextShift ? (
        <Button
          label={t('shifts.mine.addToCalendar')}
          icon="share"
          variant="secondary"
          needsConnection
          isLoading={isDownloading}
          onPress={shareCalendar}
        />
      ) : (
        <Card>
          <EmptyState
            icon="clock"
            title={t('shifts.mine.emptyTitle')}
            message={t('shifts.mine.emptyMessage')}
          />
        </Card>
      )}
    </>
  );

  return (
    <Columns
      minWidth={TWO_PANE_MIN_WIDTH}
      first={schedule}
      second={<MyMonth key={calendarMonth} initialMonth={calendarMonth} />}
    />
  );
}
