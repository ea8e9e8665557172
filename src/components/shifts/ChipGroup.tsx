import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Chips that wrap. Their 44 pt targets already leave a gap between lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -4 },
});
