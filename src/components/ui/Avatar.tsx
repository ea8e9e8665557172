import { StyleSheet, View } from 'react-native';
import { pickDecorativeTone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { Text } from './Text';

/** Scripts without letter case, such as Japanese, get one character, because two are too wide. */
function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  const hasCase = first.toUpperCase() !== first.toLowerCase();
  return hasCase ? (first + (others.at(-1) ?? '')).toUpperCase() : first;
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const tone = pickDecorativeTone(name);
  const backgroundColor = useColors().tones[tone].fill;
  const fontSize = Math.max(12, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="label"
        color={tone}
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
