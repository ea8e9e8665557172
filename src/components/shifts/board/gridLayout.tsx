import { createContext, use, type PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useIsWide } from '@/hooks/useIsWide';
import { createThemedStyles } from '@/theme/useColors';

export const DAY_COLUMN_WIDTH = 96;
/** The columns have a fixed width, so text in them scales less than elsewhere. */
export const GRID_FONT_SCALE = 1.15;

export const ScrollOffsetContext = createContext<SharedValue<number> | undefined>(undefined);

export function useNameColumnWidth(): number {
  return useIsWide() ? 184 : 120;
}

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
