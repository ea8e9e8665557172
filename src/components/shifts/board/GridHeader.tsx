import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsWide } from '@/hooks/useIsWide';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { getDayOfMonth } from '@/utils/dates';
import { formatDate, joinDetails } from '@/utils/format';
import { listSlotCounts, type Board, type SlotCount } from '@/utils/shiftBoard';
import { formatTimeRange } from '@/utils/shifts';
import { DAY_COLUMN_WIDTH, GRID_FONT_SCALE } from './gridLayout';
import { PinnedCell } from './PinnedCell';
import { RefreshButton } from './RefreshButton';

function SlotCountCell({ assignedCount, requiredCount, isShort, isUnused }: SlotCount) {
  const styles = useStyles();
  const tone = isShort ? 'warning' : 'success';
  return (
    <Row gap={4} justify="center" style={[styles.slotLine, isShort && styles.short]}>
      {!isUnused && <Icon name={isShort ? 'alert-triangle' : 'check'} size={12} color={tone} />}
      <Text
        variant="caption"
        color={isUnused ? 'secondary' : tone}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
      >
        {isUnused ? '–' : `${assignedCount}/${requiredCount}`}
      </Text>
    </Row>
  );
}

interface GridHeaderProps extends Pick<Board, 'slots' | 'days'> {
  today: string;
  onOpenDay(date: string): void;
  onRefresh(): Promise<unknown>;
}

export function GridHeader({ slots, days, today, onOpenDay, onRefresh }: GridHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const describeCount = ({ slot, assignedCount, requiredCount }: SlotCount) =>
    `${slot.name} ${t('shifts.countOf', { part: assignedCount, total: requiredCount })}`;

  return (
    <View style={styles.header}>
      <PinnedCell>
        <Column gap={2} fill>
          <RefreshButton onRefresh={onRefresh} />
          {slots.map((slot) => (
            <Row key={slot.name} justify="space-between" style={styles.slotLine}>
              <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={GRID_FONT_SCALE}>
                {slot.name}
              </Text>
              {isWide && (
                <Text
                  variant="caption"
                  color="secondary"
                  numberOfLines={1}
                  maxFontSizeMultiplier={GRID_FONT_SCALE}
                >
                  {formatTimeRange(slot)}
                </Text>
              )}
            </Row>
          ))}
        </Column>
      </PinnedCell>
      {days.map((day) => {
        const slotCounts = listSlotCounts(slots, day);
        return (
          <Touchable
            key={day.date}
            aria-label={joinDetails(formatDate(day.date, 'long'), ...slotCounts.map(describeCount))}
            style={styles.day}
            onPress={() => onOpenDay(day.date)}
          >
            <View style={[styles.date, day.date === today && styles.today]}>
              <Text
                variant="label"
                color={day.date === today ? 'onPrimary' : 'primary'}
                maxFontSizeMultiplier={GRID_FONT_SCALE}
              >
                {`${formatDate(day.date, 'weekday')} ${getDayOfMonth(day.date)}`}
              </Text>
            </View>
            {slotCounts.map((slotCount) => (
              <SlotCountCell key={slotCount.slot.name} {...slotCount} />
            ))}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  day: { width: DAY_COLUMN_WIDTH, gap: 2, paddingHorizontal: 4, paddingVertical: 6 },
  date: { height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.inset },
  today: { backgroundColor: colors.primary },
  slotLine: { height: 20, borderRadius: radius.badge },
  short: { backgroundColor: colors.tones.warning.fill },
}));
