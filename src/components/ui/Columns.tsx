import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { Column, Row } from './Layout';

/** The `maxWidth` of a `Screen` that holds `Columns`. */
export const COLUMNS_MAX_WIDTH = 1100;

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** The first column's width relative to the second's. */
  ratio?: number;
  /** The window width from which the columns are side by side, at the default text size. */
  minWidth?: number;
}

/** Side by side on a tablet, and otherwise stacked. The tree is the same in both, so resizing loses no input. */
export function Columns({ first, second, ratio = 1, minWidth = 900 }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const isSideBySide = useIsWide(minWidth * Math.max(1, fontScale));
  return (
    <Row gap={isSideBySide ? 24 : 16} align="stretch" style={!isSideBySide && styles.stacked}>
      <Column gap={16} style={isSideBySide && { flex: ratio }}>
        {first}
      </Column>
      <Column gap={16} fill={isSideBySide}>
        {second}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column' } });
