import { createContext, use, type PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme/useColors';
import { useNameColumnWidth } from './gridLayout';

export const ScrollOffsetContext = createContext<SharedValue<number> | undefined>(undefined);

/** Stays at the left edge while its row scrolls. The offset is applied on the UI thread, without a render. */
export function PinnedCell({ children }: PropsWithChildren) {
  const styles = useStyles();
  const width = useNameColumnWidth();
  const scrollOffset = use(ScrollOffsetContext);
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, scrollOffset?.value ?? 0) }],
  }));
  return <Animated.View style={[styles.cell, { width }, pinnedStyle]}>{children}</Animated.View>;
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 6,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
