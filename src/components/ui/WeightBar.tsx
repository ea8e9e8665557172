import { View } from 'react-native';
import type { Colors } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { sumWeights, TOTAL_WEIGHT } from '@/utils/weights';

export function getSeriesColor({ series }: Colors, index: number): string | undefined {
  return series[index % series.length];
}

/** One segment per item, out of 100. Decorative: the text beside it gives the figures. */
export function WeightBar({ items }: { items: readonly { weight: number }[] }) {
  const styles = useStyles();
  const colors = useColors();
  const remainingWeight = TOTAL_WEIGHT - sumWeights(items);
  return (
    <View aria-hidden style={styles.bar}>
      {items.map(
        ({ weight }, index) =>
          weight > 0 && (
            <View
              key={index}
              style={{ flex: weight, backgroundColor: getSeriesColor(colors, index) }}
            />
          ),
      )}
      {remainingWeight > 0 && <View style={[styles.remainder, { flex: remainingWeight }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.round },
  remainder: { backgroundColor: colors.divider },
}));
