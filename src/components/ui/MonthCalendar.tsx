import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  addDays,
  addMonths,
  getMonth,
  getWeekStart,
  listDates,
  listDatesOfMonth,
} from '@/utils/dates';
import { formatDate, formatMonth } from '@/utils/format';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface MonthSwitcherProps {
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onChange(month: string): void;
}

export function MonthSwitcher({ month, minMonth, maxMonth, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        variant="secondary"
        label={t('common.previousMonth')}
        isDisabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text role="heading" variant="section" align="center" fill>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="secondary"
        label={t('common.nextMonth')}
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

interface MonthCalendarProps {
  month: string;
  renderDay(date: string): ReactNode;
  /** Replaces a column's heading. `date` is any date on that weekday. */
  renderWeekday?(date: string): ReactNode;
}

function renderWeekdayName(date: string) {
  return (
    <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.2}>
      {formatDate(date, 'weekday')}
    </Text>
  );
}

/** The grid of a month, from Monday to Sunday. The caller draws each day. */
export function MonthCalendar({
  month,
  renderDay,
  renderWeekday = renderWeekdayName,
}: MonthCalendarProps) {
  const weekStarts = [...new Set(listDatesOfMonth(month).map(getWeekStart))];
  const renderWeek = (weekStart: string, renderCell: (date: string) => ReactNode) => (
    <Row key={weekStart} gap={3} align="stretch">
      {listDates(weekStart, 7).map((date) => (
        <Column key={date} fill>
          {renderCell(date)}
        </Column>
      ))}
    </Row>
  );
  return (
    <Column gap={3}>
      {renderWeek(addDays(getWeekStart(`${month}-01`), -7), renderWeekday)}
      {weekStarts.map((weekStart) =>
        renderWeek(weekStart, (date) => (getMonth(date) === month ? renderDay(date) : <View />)),
      )}
    </Column>
  );
}
