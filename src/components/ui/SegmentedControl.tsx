import { View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { OptionListProps } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value> & { label: string }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChecked}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isChecked && styles.checked]}>
              <Text
                variant={isChecked ? 'label' : 'body'}
                color={isChecked ? 'primary' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.inset },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.card - 3,
  },
  checked: { backgroundColor: colors.card, boxShadow: `0 0 0 1px ${colors.divider}` },
}));
