import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { Row } from './Layout';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  /** Shows `label` before the bar, as in "3 of 6". */
  showsLabel?: boolean;
}

export function ProgressBar({ label, fraction, tone, showsLabel }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <Row gap={12}>
      {showsLabel && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View
          style={[
            styles.fill,
            {
              width: `${percent}%`,
              backgroundColor: tone ? colors.tones[tone].edge : colors.accent,
            },
          ]}
        />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
