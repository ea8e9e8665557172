import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/useColors';
import { formatDate } from '@/utils/format';
import type { DateTimePickerProps } from './PlatformServices';

/** The picker works in the device's zone on a day without a clock change, so a time round-trips unchanged. */
function parseValue({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`);
}

function serializeValue(mode: DateTimePickerProps['mode'], date: Date): string {
  const pad = (part: number) => String(part).padStart(2, '0');
  return mode === 'date'
    ? `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
    : `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

export function DeviceDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, onChange } = props;
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = {
    mode,
    value: parseValue(props),
    onValueChange: (_event: unknown, date: Date) => onChange(serializeValue(mode, date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        {...pickerProps}
        display="compact"
        themeVariant={colorScheme}
        accessibilityLabel={label}
      />
    );
  }
  const text = mode === 'date' ? formatDate(value, 'medium') : value;
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      style={styles.button}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    >
      <Text variant="reading">{text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
