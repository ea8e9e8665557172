import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { countDaysBetween } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].fill;
  // The outer row keeps the badge from stretching in a column.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="caption" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pending')} tone="warning" icon="clock" />;
}

export function DueBadge({ dueDate, today }: { dueDate: string; today: string }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return <Badge label={t('common.overdue')} tone="danger" />;
  if (dayCount === 0) return <Badge label={t('common.today')} tone="warning" />;
  if (dayCount === 1) return <Badge label={t('common.tomorrow')} tone="warning" />;
  if (dayCount <= 5)
    return <Badge label={t('common.inDays', { count: dayCount })} tone="warning" />;
  return <Badge label={formatDate(dueDate)} />;
}

/** Overlaps the top right corner of an icon. The control's own label must include the count. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.count}>
      <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1} style={styles.label}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { fontWeight: '600' },
  count: {
    position: 'absolute',
    top: -6,
    left: 13,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.destructive,
  },
}));
