import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useColors } from '@/theme/useColors';
import { formatScore } from '@/utils/format';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MARGIN = 8;

export interface TrendPoint {
  label: string;
  /** A score from 1 to 5, or null where there is none. */
  value: number | null;
}

/** Scores over time, oldest first, each with its value and label below. Up to six points fit a phone. */
export function TrendChart({ points, height = 72 }: { points: TrendPoint[]; height?: number }) {
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const values = points.flatMap(({ value }) => value ?? []);
  // The axis spans whole scores around the data, so that a small change stays visible but not exaggerated.
  const low = Math.min(4, Math.floor(Math.min(...values)));
  const high = Math.max(low + 1, Math.ceil(Math.max(...values)));
  const marks = points.flatMap(({ value }, index) =>
    value === null
      ? []
      : {
          x: ((index + 0.5) * width) / points.length,
          y: MARGIN + ((high - value) / (high - low)) * (height - 2 * MARGIN),
        },
  );

  return (
    <Column gap={4} onLayout={onLayout}>
      <View aria-hidden style={{ height }}>
        {width > 0 && (
          <Svg width="100%" height={height}>
            {[MARGIN, height - MARGIN].map((y) => (
              <Line
                key={y}
                x1={0}
                x2={width}
                y1={y}
                y2={y}
                stroke={colors.divider}
                strokeDasharray="3 4"
              />
            ))}
            <Polyline
              points={marks.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {marks.map(({ x, y }, index) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={4}
                stroke={colors.accent}
                strokeWidth={2}
                fill={index === marks.length - 1 ? colors.accent : colors.card}
              />
            ))}
          </Svg>
        )}
      </View>
      <Row gap={0} align="flex-start">
        {points.map(({ label, value }, index) => (
          <Column key={index} accessible gap={0} fill>
            <Text variant="caption" align="center">
              {value === null ? '–' : formatScore(value)}
            </Text>
            <Text variant="caption" color="secondary" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
