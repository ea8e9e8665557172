import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that gets `onLayout`. It is 0 until that view is first laid out. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports 0, which would reflow it for nothing.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return { width, onLayout };
}
