import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { addDays, getDayOfMonth, getWeekStart, listDates } from '@/utils/dates';
import { formatDate, joinDetails } from '@/utils/format';
import { listSlotCounts, type Board } from '@/utils/shiftBoard';

interface WeekStripProps extends Pick<Board, 'slots' | 'days'> {
  selectedDate: string;
  onSelect(date: string): void;
}

export function WeekStrip({ slots, days, selectedDate, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekStart = getWeekStart(selectedDate);

  function renderWeekButton(direction: -1 | 1) {
    const weekDays = days.filter(
      ({ date }) => getWeekStart(date) === addDays(weekStart, direction * 7),
    );
    const sameWeekday = weekDays.find(({ date }) => date === addDays(selectedDate, direction * 7));
    const target = sameWeekday ?? weekDays.at(direction === 1 ? -1 : 0);
    return (
      <IconButton
        icon={direction === 1 ? 'chevron-right' : 'chevron-left'}
        variant="secondary"
        label={t(direction === 1 ? 'shifts.board.nextWeek' : 'shifts.board.previousWeek')}
        isDisabled={!target}
        onPress={() => target && onSelect(target.date)}
      />
    );
  }

  function renderDay(date: string) {
    const day = days.find((other) => other.date === date);
    const isSelected = date === selectedDate;
    const usedSlots = day ? listSlotCounts(slots, day).filter(({ isUnused }) => !isUnused) : [];
    const isShort = usedSlots.some((slotCount) => slotCount.isShort);
    const staffing =
      usedSlots.length > 0 && t(isShort ? 'shifts.board.shortOfStaff' : 'shifts.board.staffed');
    const staffingColor = isShort ? 'warning' : 'success';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={joinDetails(formatDate(date, 'long'), staffing)}
        disabled={!day}
        style={[
          styles.day,
          isShort && styles.short,
          isSelected && styles.selected,
          !day && styles.outside,
        ]}
        onPress={() => onSelect(date)}
      >
        <Text
          variant="caption"
          color={isSelected ? 'onPrimary' : 'secondary'}
          maxFontSizeMultiplier={1.1}
        >
          {formatDate(date, 'weekday')}
        </Text>
        <Text
          variant="cardTitle"
          color={isSelected ? 'onPrimary' : 'primary'}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </Text>
        {staffing && (
          <Icon
            name={isShort ? 'alert-triangle' : 'check'}
            size={12}
            color={isSelected ? 'onPrimary' : staffingColor}
          />
        )}
      </Touchable>
    );
  }

  return (
    <Column gap={8}>
      <Row>
        {renderWeekButton(-1)}
        <Text role="heading" variant="cardTitle" align="center" fill>
          {formatDate(selectedDate, 'long')}
        </Text>
        {renderWeekButton(1)}
      </Row>
      <Row role="radiogroup" gap={4} align="stretch">
        {listDates(weekStart, 7).map(renderDay)}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  short: { borderColor: colors.tones.warning.edge },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  outside: { opacity: 0.4 },
}));
