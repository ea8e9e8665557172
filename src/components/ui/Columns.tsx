import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from './Layout';

const SIDE_BY_SIDE_MIN_WIDTH = 900;

/** The `maxWidth` of a `Screen` that holds `Columns`. */
export const COLUMNS_MAX_WIDTH = 1100;

/** Two stacks of content in a full-width screen: side by side on a wide tablet, and otherwise one after the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH * Math.max(1, fontScale);
  return (
    <Row
      gap={isSideBySide ? 24 : 16}
      align="stretch"
      style={!isSideBySide && { flexDirection: 'column' }}
    >
      <Column gap={16} fill={isSideBySide}>
        {first}
      </Column>
      <Column gap={16} fill={isSideBySide}>
        {second}
      </Column>
    </Row>
  );
}
