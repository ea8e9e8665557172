import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';

/** Chips that wrap. Their 44 pt targets already leave a gap between lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return (
    <Row gap={0} wrap style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: 8, marginVertical: -4 } });
