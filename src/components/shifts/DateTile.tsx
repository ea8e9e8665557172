import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';
import { getDayOfMonth } from '@/utils/dates';
import { formatDate } from '@/utils/format';

export function DateTile({ date, tone }: { date: string; tone: Tone }) {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="overline" color={tone} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="section" color={tone} maxFontSizeMultiplier={1.3}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 48, alignItems: 'center', padding: 4, borderRadius: 10 },
});
