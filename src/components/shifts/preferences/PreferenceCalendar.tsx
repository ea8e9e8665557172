import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsWide } from '@/hooks/useIsWide';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { getDayOfMonth, getWeekday, listDatesOfMonth } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { describePreference, getAvailableRange, type DayPreference } from '@/utils/shifts';
import { preferenceKinds, preferenceStyles } from '../preferenceStyles';

interface DayCellProps {
  date: string;
  answer: DayPreference | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function DayCell({ date, answer, isSelected, isDisabled, onPress }: DayCellProps) {
  const styles = useStyles();
  const { tones } = useColors();
  const isWide = useIsWide();
  const appearance = answer && preferenceStyles[answer.kind];
  const range = getAvailableRange(answer);
  const color = isSelected ? 'onPrimary' : (appearance?.tone ?? 'primary');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'long')}: ${describePreference(answer)}`}
      disabled={isDisabled}
      style={[
        styles.day,
        isWide && styles.tallDay,
        appearance && { backgroundColor: tones[appearance.tone].fill },
        isSelected && styles.selected,
      ]}
      onPress={onPress}
    >
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {getDayOfMonth(date)}
      </Text>
      <View style={styles.answer}>
        {range ? (
          <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1}>
            {`${range.start}\n${range.end}`}
          </Text>
        ) : (
          appearance && <Icon name={appearance.icon} size={18} color={color} />
        )}
      </View>
    </Touchable>
  );
}

interface PreferenceCalendarProps {
  month: string;
  days: Record<string, DayPreference>;
  selectedDates: string[];
  isEditable: boolean;
  onToggleDates(dates: string[]): void;
}

export function PreferenceCalendar(props: PreferenceCalendarProps) {
  const { month, days, selectedDates, isEditable, onToggleDates } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useColors();

  const renderWeekdayButton = (date: string) => (
    <Touchable
      aria-label={t('shifts.preferences.selectWeekday', {
        weekday: formatDate(date, 'weekdayLong'),
      })}
      style={styles.weekday}
      onPress={() =>
        onToggleDates(
          listDatesOfMonth(month).filter((other) => getWeekday(other) === getWeekday(date)),
        )
      }
    >
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.1}>
        {formatDate(date, 'weekday')}
      </Text>
    </Touchable>
  );

  return (
    <Card style={[styles.card, isEditable && styles.editableCard]}>
      <MonthCalendar
        month={month}
        renderWeekday={isEditable ? renderWeekdayButton : undefined}
        renderDay={(date) => (
          <DayCell
            date={date}
            answer={days[date]}
            isSelected={selectedDates.includes(date)}
            isDisabled={!isEditable}
            onPress={() => onToggleDates([date])}
          />
        )}
      />
      <Row gap={12} wrap justify="center">
        {preferenceKinds.map((kind) => {
          const { tone, icon } = preferenceStyles[kind];
          return (
            <Row key={kind} gap={6}>
              <View style={[styles.swatch, { backgroundColor: tones[tone].fill }]}>
                <Icon name={icon} size={12} color={tone} />
              </View>
              <Text variant="caption" color="secondary">
                {t(`shifts.kinds.${kind}`)}
              </Text>
            </Row>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 8, paddingVertical: 12 },
  editableCard: { paddingTop: 2 },
  weekday: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  day: {
    flexGrow: 1,
    minHeight: 62,
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  tallDay: { minHeight: 84, paddingVertical: 8 },
  selected: { backgroundColor: colors.primary },
  answer: { flexGrow: 1, justifyContent: 'center' },
  swatch: { padding: 4, borderRadius: radius.badge },
}));
