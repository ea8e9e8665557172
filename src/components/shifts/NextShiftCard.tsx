import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow, useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { countDaysBetween, getDayOfMonth } from '@/utils/dates';
import { formatDate, formatDuration, formatRange, joinDetails } from '@/utils/format';
import { getShiftPhase, isOvernight } from '@/utils/shifts';

interface NextShiftCardProps {
  shift: Schemas['ShiftDetails'] &
    Pick<Schemas['MyShift'], 'startsAt' | 'minuteCount'> & { isChanged?: boolean };
  onPress?(): void;
}

/** The running or next shift. */
export function NextShiftCard({ shift, onPress }: NextShiftCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isRunning = getShiftPhase(shift, useNow()) === 'running';
  const dayCount = countDaysBetween(useToday(), shift.date);
  const day = [t('common.today'), t('common.tomorrow')][dayCount] ?? formatDate(shift.date);

  const card = (
    <LinearGradient
      colors={[colors.primary, colors.primaryDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Column gap={2} fill>
        <Text variant="overline" color="onPrimary">
          {isRunning ? t('shifts.mine.now') : joinDetails(t('shifts.mine.next'), day)}
        </Text>
        <Text variant="figure" color="onPrimary" maxFontSizeMultiplier={1.4}>
          {formatRange(shift.start, shift.end)}
        </Text>
        <Text color="onPrimary">
          {joinDetails(
            shift.position,
            formatDuration(shift.minuteCount),
            isOvernight(shift) && t('shifts.overnight'),
            shift.isChanged && t('shifts.mine.changed'),
          )}
        </Text>
      </Column>
      <Column gap={0} align="center" style={styles.date}>
        <Text variant="overline" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {formatDate(shift.date, 'weekday')}
        </Text>
        <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(shift.date)}
        </Text>
      </Column>
    </LinearGradient>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{card}</Touchable> : card;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 18,
    borderRadius: radius.group,
    backgroundColor: colors.primary,
  },
  date: {
    minWidth: 56,
    padding: 8,
    borderRadius: radius.card,
    backgroundColor: colors.onPrimaryFill,
  },
}));
