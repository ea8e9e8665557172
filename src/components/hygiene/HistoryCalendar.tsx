import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Selection } from '@/navigation/ListDetail';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { formatDate, joinDetails } from '@/utils/format';
import { dayStyles } from './dayStyles';

const legendStatuses = ['done', 'flagged', 'resolved', 'missed'] as const;

interface DayCellProps {
  day: Schemas['HygieneDay'];
  isSelected: boolean;
  onPress?(): void;
}

function DayCell({ day: { date, status, check }, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useColors();
  const look = status === 'none' ? undefined : dayStyles[status];
  return (
    <Touchable
      aria-label={joinDetails(
        formatDate(date, 'long'),
        t(`hygiene.history.statuses.${status}`),
        check?.isLate && t('hygiene.late'),
      )}
      disabled={!onPress}
      style={[
        styles.cell,
        look && { backgroundColor: tones[look.tone].fill },
        isSelected && styles.selected,
      ]}
      onPress={onPress}
    >
      <Text
        variant={look ? 'label' : 'body'}
        color={look?.tone ?? 'secondary'}
        maxFontSizeMultiplier={1.4}
      >
        {Number(date.slice(8))}
      </Text>
      <View style={styles.marker}>
        {look && <Icon name={look.icon} size={14} color={look.tone} />}
        {check?.isLate && <Icon name="clock" size={12} color={look?.tone} />}
      </View>
    </Touchable>
  );
}

interface HistoryCalendarProps extends Selection {
  history: Schemas['HygieneHistory'];
  onOpenToday(): void;
}

export function HistoryCalendar(props: HistoryCalendarProps) {
  const { history, selectedId, onSelect, onOpenToday } = props;
  const { t } = useTranslation();
  const styles = useStyles();

  function renderDay(date: string) {
    const day = history.days.find((other) => other.date === date);
    if (!day) return null;
    const { check, status } = day;
    if (check) {
      return (
        <DayCell
          day={day}
          isSelected={check.id === selectedId}
          onPress={() => onSelect(check.id)}
        />
      );
    }
    return (
      <DayCell day={day} isSelected={false} onPress={status === 'open' ? onOpenToday : undefined} />
    );
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar month={history.month} renderDay={renderDay} />
      <Row wrap gap={6} justify="center">
        {legendStatuses.map((status) => (
          <Badge
            key={status}
            {...dayStyles[status]}
            label={t(`hygiene.history.statuses.${status}`)}
          />
        ))}
        <Badge icon="clock" label={t('hygiene.late')} />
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
