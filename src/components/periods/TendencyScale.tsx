import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatScore } from '@/utils/format';
import { isOutlier } from '@/utils/periods';

type Tendency = Schemas['ScoringTendency'];

/** The difference, in points, at either end of the scale. */
const SCALE_EXTENT = 1.5;
const MARKER_SIZE = 16;

const tendencyBadges: Record<Tendency, Omit<BadgeProps, 'label'>> = {
  high: { tone: 'warning', icon: 'arrow-up' },
  low: { tone: 'warning', icon: 'arrow-down' },
  typical: { tone: 'success', icon: 'check' },
  unknown: {},
};

export function TendencyBadge({ tendency }: { tendency: Tendency }) {
  const { t } = useTranslation();
  return (
    <Badge {...tendencyBadges[tendency]} label={t(`periods.calibration.tendencies.${tendency}`)} />
  );
}

function getPosition(difference: number): DimensionValue {
  const fraction = Math.max(-1, Math.min(1, difference / SCALE_EXTENT));
  return `${50 + 50 * fraction}%`;
}

interface TendencyScaleProps {
  tendency: Tendency;
  difference: number;
  outlierDifference: number;
}

/** Where an evaluator's average lies. The center is everyone else's average, and the band is the usual range. */
export function TendencyScale({ tendency, difference, outlierDifference }: TendencyScaleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bandInset = getPosition(-outlierDifference);
  const values = { difference: formatScore(Math.abs(difference)) };
  return (
    <Column gap={4} style={styles.scale}>
      <View aria-hidden style={styles.plot}>
        <View style={styles.track} />
        <View style={[styles.band, { left: bandInset, right: bandInset }]} />
        <View style={styles.center} />
        <View
          style={[
            styles.marker,
            isOutlier(tendency) && styles.outlier,
            { left: getPosition(difference) },
          ]}
        />
      </View>
      <Row justify="space-between">
        <Text aria-hidden variant="caption" color="secondary">
          {t('periods.calibration.lower')}
        </Text>
        <Text variant="caption" align="center" fill>
          {difference === 0
            ? t('periods.calibration.level')
            : t(difference > 0 ? 'periods.calibration.above' : 'periods.calibration.below', values)}
        </Text>
        <Text aria-hidden variant="caption" color="secondary">
          {t('periods.calibration.higher')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.divider },
  plot: { height: 20, justifyContent: 'center' },
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.divider },
  band: {
    position: 'absolute',
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.tones.success.fill,
  },
  center: {
    position: 'absolute',
    alignSelf: 'center',
    width: 2,
    height: 20,
    borderRadius: radius.round,
    backgroundColor: colors.tones.neutral.edge,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.tones.success.edge,
  },
  outlier: { backgroundColor: colors.tones.warning.edge },
}));
