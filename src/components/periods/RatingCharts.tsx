import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ratingTones } from '@/components/evaluations/RatingBadge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';

const MAX_COLUMN_HEIGHT = 104;
const MIN_COLUMN_HEIGHT = 3;

interface RatingChartProps {
  ratings: Schemas['RatingDistribution']['ratings'];
}

/** A column for each rating, with its count above and its share below. */
export function RatingColumns({ ratings }: RatingChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const counts = ratings.map(({ count }) => count);
  const maxCount = Math.max(1, ...counts);
  const totalCount = Math.max(
    1,
    counts.reduce((sum, count) => sum + count, 0),
  );
  return (
    <Row gap={0} align="flex-end">
      {ratings.map(({ rating, count }) => (
        <Column
          key={rating}
          accessible
          role="img"
          aria-label={t('periods.calibration.ratingCount', { rating, count })}
          gap={0}
          fill
        >
          <Column gap={4} align="center" style={styles.plot}>
            <Text variant="label">{count}</Text>
            <View
              style={[
                styles.column,
                {
                  height: Math.max(MIN_COLUMN_HEIGHT, (count / maxCount) * MAX_COLUMN_HEIGHT),
                  backgroundColor:
                    count === 0 ? colors.divider : colors.tones[ratingTones[rating]].edge,
                },
              ]}
            />
          </Column>
          <Text variant="cardTitle" align="center">
            {rating}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('periods.percent', { percent: Math.round((100 * count) / totalCount) })}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** One bar split by rating, with the counts below it. */
export function RatingBar({ ratings }: RatingChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useColors();
  const segments = ratings
    .filter(({ count }) => count > 0)
    .map((segment) => ({ ...segment, backgroundColor: tones[ratingTones[segment.rating]].edge }));
  return (
    <Column gap={8}>
      <Row aria-hidden gap={2} align="stretch" style={styles.bar}>
        {segments.map(({ rating, count, backgroundColor }) => (
          <View key={rating} style={{ flex: count, backgroundColor }} />
        ))}
      </Row>
      <Row wrap gap={14}>
        {segments.map(({ rating, count, backgroundColor }) => (
          <Row key={rating} gap={5}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="caption" color="secondary">
              {t('periods.calibration.ratingCount', { rating, count })}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { marginBottom: 6, borderBottomWidth: 1, borderColor: colors.divider },
  column: {
    width: '68%',
    maxWidth: 72,
    borderTopLeftRadius: radius.badge,
    borderTopRightRadius: radius.badge,
  },
  bar: { height: 12, overflow: 'hidden', borderRadius: radius.round },
  dot: { width: 8, height: 8, borderRadius: radius.round },
}));
