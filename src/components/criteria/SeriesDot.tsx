import { StyleSheet, View } from 'react-native';
import { getSeriesColor } from '@/components/ui/WeightBar';
import { useColors } from '@/theme/useColors';

/** The color of the `WeightBar` segment at `index`. */
export function SeriesDot({ index }: { index: number }) {
  return <View style={[styles.dot, { backgroundColor: getSeriesColor(useColors(), index) }]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 3 } });
