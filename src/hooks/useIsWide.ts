import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { PaneContext } from '@/contexts/PaneContext';
import { TWO_PANE_MIN_WIDTH } from '@/theme/metrics';

/** True if the window is at least `minWidth` wide. In a detail pane, the list beside it does not count. */
export function useIsWide(minWidth = TWO_PANE_MIN_WIDTH): boolean {
  const { listWidth = 0 } = use(PaneContext);
  return useWindowDimensions().width - listWidth >= minWidth;
}
