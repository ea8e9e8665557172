import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { resolveContentColor, type ContentColor } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'secondary',
}: {
  name: IconName;
  size?: number;
  color?: ContentColor;
}) {
  return (
    <Feather aria-hidden name={name} size={size} color={resolveContentColor(useColors(), color)} />
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tone = 'info', size = 40, isRound }: IconTileProps) {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor }, isRound && styles.round]}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  round: { borderRadius: radius.round },
});
