import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { MonthCalendar, MonthSwitcher } from '@/components/ui/MonthCalendar';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMyShifts } from '@/hooks/shifts/useMyShifts';
import { useNow, useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { addMonths, getDayOfMonth, getMonth } from '@/utils/dates';
import { formatDate, formatDuration, formatMonth, joinDetails } from '@/utils/format';
import { formatTimeRange, getShiftPhase, sumMinutes } from '@/utils/shifts';
import { ExpandableList } from '../ExpandableList';
import { MyShiftCard } from './MyShiftCard';

interface ShiftDayProps {
  date: string;
  today: string;
  shifts: Schemas['MyShift'][];
}

function ShiftDay({ date, today, shifts }: ShiftDayProps) {
  const styles = useStyles();
  const isPast = date < today;
  const color = shifts.length > 0 && !isPast ? 'info' : 'secondary';
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(formatDate(date, 'long'), ...shifts.map(formatTimeRange))}
      style={[
        styles.day,
        shifts.length > 0 && (isPast ? styles.worked : styles.scheduled),
        date === today && styles.today,
      ]}
    >
      <Text
        variant={shifts.length > 0 ? 'label' : 'body'}
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {getDayOfMonth(date)}
      </Text>
      {shifts.map(({ id, start }) => (
        <Text key={id} variant="caption" color={color} maxFontSizeMultiplier={1}>
          {start}
        </Text>
      ))}
    </View>
  );
}

/** One month's calendar, hours and past shifts. */
export function MyMonth({ initialMonth }: { initialMonth: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const today = useToday();
  const thisMonth = getMonth(today);
  const [month, setMonth] = useState(initialMonth);
  const query = useMyShifts(month < addMonths(thisMonth, -1) ? month : undefined);

  const { shifts: loadedShifts = [], earlierMonth } = query.data ?? {};
  const knownMonths = [month, thisMonth, ...loadedShifts.map(({ date }) => getMonth(date))].sort();
  const shifts = loadedShifts.filter(({ date }) => getMonth(date) === month);
  const pastShifts = shifts.filter((shift) => getShiftPhase(shift, now) === 'past').reverse();

  return (
    <>
      <Card style={styles.card}>
        <MonthSwitcher
          month={month}
          minMonth={earlierMonth ?? knownMonths[0]}
          maxMonth={knownMonths.at(-1)}
          onChange={setMonth}
        />
        <QueryView query={query}>
          {() => (
            <>
              <MonthCalendar
                month={month}
                renderDay={(date) => (
                  <ShiftDay
                    date={date}
                    today={today}
                    shifts={shifts.filter((shift) => shift.date === date)}
                  />
                )}
              />
              <Text variant="label" color="secondary" align="center">
                {joinDetails(
                  t('shifts.shiftCount', { count: shifts.length }),
                  formatDuration(sumMinutes(shifts)),
                )}
              </Text>
            </>
          )}
        </QueryView>
      </Card>
      {pastShifts.length > 0 && (
        <Section title={t('shifts.mine.past', { month: formatMonth(month, 'month') })}>
          <ExpandableList
            key={month}
            items={pastShifts}
            initialCount={3}
            renderItem={(shift) => <MyShiftCard key={shift.id} shift={shift} isPast />}
          />
        </Section>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 10, paddingVertical: 12 },
  day: {
    flexGrow: 1,
    minHeight: 46,
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: radius.inset,
  },
  worked: { backgroundColor: colors.inset },
  scheduled: { backgroundColor: colors.tones.info.fill },
  today: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
}));
