import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useReportEmptyList } from '@/contexts/PaneContext';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { getDayMarkKey } from '@/hooks/hygiene/useDayMark';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { getDayOfMonth } from '@/utils/dates';
import { formatDate, joinDetails } from '@/utils/format';
import { dayStyles } from './dayStyles';

const legendStatuses = ['done', 'flagged', 'resolved', 'missed', 'closed'] as const;

interface DayCellProps {
  storeId: string;
  day: Schemas['HygieneDay'];
  isSelected: boolean;
  onPress(): void;
}

function DayCell({ storeId, day: { date, status, check }, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useColors();
  const isPending = useIsPending(getDayMarkKey(storeId, date));
  const appearance = status === 'none' ? undefined : dayStyles[status];
  return (
    <Touchable
      aria-label={joinDetails(
        formatDate(date, 'long'),
        t(`hygiene.history.statuses.${status}`),
        check?.isLate && t('hygiene.late'),
        isPending && t('common.pending'),
      )}
      style={[
        styles.cell,
        appearance && { backgroundColor: tones[appearance.tone].fill },
        isSelected && styles.selected,
      ]}
      onPress={onPress}
    >
      <Text
        variant={appearance ? 'label' : 'body'}
        color={appearance?.tone ?? 'secondary'}
        maxFontSizeMultiplier={1.4}
      >
        {getDayOfMonth(date)}
      </Text>
      <View style={styles.marker}>
        {appearance && <Icon name={appearance.icon} size={14} color={appearance.tone} />}
        {check?.isLate && <Icon name="clock" size={12} color={appearance?.tone} />}
        {isPending && <Icon name="upload-cloud" size={12} color="warning" />}
      </View>
    </Touchable>
  );
}

function LegendItem({ icon, tone, label }: { icon: IconName; tone: Tone; label: string }) {
  return (
    <Row gap={3}>
      <Icon name={icon} size={12} color={tone} />
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

interface HistoryCalendarProps {
  storeId: string;
  history: Schemas['HygieneHistory'];
  selectedId: string | undefined;
  onOpenDay(day: Schemas['HygieneDay']): void;
}

export function HistoryCalendar({ storeId, history, selectedId, onOpenDay }: HistoryCalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useReportEmptyList(!history.days.some((day) => day.check));

  function renderDay(date: string) {
    const day = history.days.find((other) => other.date === date);
    if (!day) return null;
    return (
      <DayCell
        storeId={storeId}
        day={day}
        isSelected={day.check !== null && day.check.id === selectedId}
        onPress={() => onOpenDay(day)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar month={history.month} renderDay={renderDay} />
      <Row wrap gap={8} justify="center">
        {legendStatuses.map((status) => (
          <LegendItem
            key={status}
            {...dayStyles[status]}
            label={t(`hygiene.history.statuses.${status}`)}
          />
        ))}
        <LegendItem icon="clock" tone="neutral" label={t('hygiene.late')} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 8, paddingVertical: 12 },
  cell: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
  },
  selected: { boxShadow: `0 0 0 2px ${colors.accent}` },
  marker: { height: 16, flexDirection: 'row', alignItems: 'center', gap: 1 },
}));
