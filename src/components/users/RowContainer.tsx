import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';

interface RowContainerProps {
  style: StyleProp<ViewStyle>;
  /** Without it, the row is plain content and screen readers announce no button. */
  onPress?(): void;
}

export function RowContainer({ onPress, ...props }: PropsWithChildren<RowContainerProps>) {
  return onPress ? <Touchable {...props} onPress={() => onPress()} /> : <View {...props} />;
}
