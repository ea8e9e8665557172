import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureCard, ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { MonthSwitcher } from '@/components/ui/MonthCalendar';
import { getVisibleData, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useHistory, useMonthExport } from '@/hooks/hygiene/useHistory';
import type { Selection } from '@/navigation/ListDetail';
import type { Schemas } from '@/services/api/types';
import { addMonths, getMonth } from '@/utils/dates';
import { formatDate, formatMonth, joinDetails } from '@/utils/format';
import { formatAuthor } from '@/utils/hygiene';
import { DaySheet } from './DaySheet';
import { dayStyles } from './dayStyles';
import { HistoryCalendar } from './HistoryCalendar';
import type { ScreenFrame } from './screenFrame';

type Day = Schemas['HygieneDay'];

/** How far ahead a day can be reached, to mark it as closed. */
const FUTURE_MONTH_COUNT = 12;

interface MonthHistoryProps extends Selection {
  frame: ScreenFrame;
  storeId: string;
  onOpenToday(): void;
}

export function MonthHistory(props: MonthHistoryProps) {
  const { frame, storeId, selectedId, onSelect, onOpenToday } = props;
  const { t } = useTranslation();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [sheetDate, setSheetDate] = useState<string>();
  const query = useHistory(storeId, chosenMonth);
  const { exportMonth, isExporting } = useMonthExport(storeId);
  // The current month's response gives the switcher its range, also while another month loads or is not cached.
  const current = useHistory(storeId, undefined).data;
  const history = getVisibleData(query);
  const sheetDay = history?.days.find(({ date }) => date === sheetDate);
  const openDay = ({ date, check }: Day) => (check ? onSelect(check.id) : setSheetDate(date));

  return (
    <Screen
      {...frame}
      onRefresh={query.refetch}
      footer={
        history &&
        history.month <= getMonth(history.today) && (
          <Button
            variant="tinted"
            icon="share"
            label={t('hygiene.history.export', { month: formatMonth(history.month, 'month') })}
            fill
            needsConnection
            isLoading={isExporting}
            onPress={() => exportMonth(history)}
          />
        )
      }
    >
      {current && (
        <MonthSwitcher
          month={chosenMonth ?? current.month}
          minMonth={current.firstMonth}
          maxMonth={addMonths(getMonth(current.today), FUTURE_MONTH_COUNT)}
          onChange={(month) => setChosenMonth(month === current.month ? undefined : month)}
        />
      )}
      <QueryView query={query}>
        {(data) => (
          <>
            <HistoryCalendar
              storeId={storeId}
              history={data}
              selectedId={selectedId}
              onOpenDay={openDay}
            />
            <Hint message={t('hygiene.history.closingHint')} />
            {data.month <= getMonth(data.today) && <MonthFigures days={data.days} />}
            <ExceptionDays days={data.days} selectedId={selectedId} onOpenDay={openDay} />
          </>
        )}
      </QueryView>
      {sheetDay && (
        <DaySheet
          storeId={storeId}
          day={sheetDay}
          onOpenToday={sheetDay.date === history?.today ? onOpenToday : undefined}
          onClose={() => setSheetDate(undefined)}
        />
      )}
    </Screen>
  );
}

function MonthFigures({ days }: { days: Day[] }) {
  const { t } = useTranslation();
  const missedCount = days.filter((day) => day.status === 'missed').length;
  return (
    <Row align="stretch">
      <FigureCard
        label={t('hygiene.history.submittedDays')}
        value={days.filter((day) => day.check).length}
      />
      <FigureCard
        label={t('hygiene.history.flaggedDays')}
        value={days.filter((day) => day.check?.flagCount).length}
      />
      <FigureCard
        label={t('hygiene.history.missedDays')}
        value={missedCount}
        tone={missedCount > 0 ? 'warning' : undefined}
      />
    </Row>
  );
}

interface ExceptionDaysProps {
  days: Day[];
  selectedId: string | undefined;
  onOpenDay(day: Day): void;
}

function ExceptionDays({ days, selectedId, onOpenDay }: ExceptionDaysProps) {
  const { t } = useTranslation();
  const exceptions = days
    .filter(({ status, check }) => status === 'missed' || check?.flagCount || check?.isLate)
    .reverse();
  if (exceptions.length === 0) return null;

  function renderDay(day: Day) {
    const { date, status, check } = day;
    if (status === 'none') return null;
    const { icon, tone } = dayStyles[status];
    const description = check
      ? joinDetails(
          check.flagCount > 0 && t('hygiene.check.flagged', { count: check.flagCount }),
          formatAuthor(check.author),
        )
      : t('hygiene.history.missedDescription');
    return (
      <ItemCard
        key={date}
        title={formatDate(date, 'withWeekday')}
        description={description}
        leading={<IconTile name={icon} tone={tone} />}
        trailing={
          <Column gap={4} align="flex-end">
            {status !== 'done' && (
              <Badge tone={tone} label={t(`hygiene.history.statuses.${status}`)} />
            )}
            {check?.isLate && <Badge tone="warning" icon="clock" label={t('hygiene.late')} />}
          </Column>
        }
        isSelected={check !== null && check.id === selectedId}
        onPress={() => onOpenDay(day)}
      />
    );
  }

  return (
    <Section title={t('hygiene.history.exceptions')}>
      <Column gap={8}>{exceptions.map(renderDay)}</Column>
    </Section>
  );
}
