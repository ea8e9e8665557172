import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { useIsWide } from '@/hooks/useIsWide';

/** A `Screen`'s `maxWidth` for content in two columns. */
export const TWO_COLUMNS_MAX_WIDTH = 1080;

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** The first column's width relative to the second's. */
  ratio?: number;
}

/** Side by side on a tablet and stacked on a phone. The tree is the same in both, so resizing loses no input. */
export function TwoColumns({ first, second, ratio = 1 }: TwoColumnsProps) {
  const isWide = useIsWide();
  return (
    <Row gap={isWide ? 24 : 16} align="stretch" style={!isWide && styles.stacked}>
      <Column gap={16} style={isWide && { flex: ratio }}>
        {first}
      </Column>
      <Column gap={16} fill={isWide}>
        {second}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column' } });
