import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 12, align, justify, fill, style, ...props }: LayoutProps) {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && styles.fill, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  return (
    <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
