import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Colors, Tone } from '@/theme/colors';
import { typography } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

/** A tone gives that tone's text color. `error` is for messages beside fields. */
export type ContentColor =
  'primary' | 'secondary' | 'accent' | 'accentOnInset' | 'onPrimary' | 'error' | Tone;

export function resolveContentColor(colors: Colors, color: ContentColor): string {
  switch (color) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'error':
      return colors.danger;
    case 'accent':
    case 'accentOnInset':
    case 'onPrimary':
      return colors[color];
    default:
      return colors.tones[color].text;
  }
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  fill,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        typography[variant],
        { color: resolveContentColor(colors, color), textAlign: align },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
