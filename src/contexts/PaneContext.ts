import { createContext, use, useLayoutEffect } from 'react';

export interface Pane {
  /** `list` and `detail` are the two sides of the two-pane layout. `locked` is an idle shared tablet. */
  kind: 'single' | 'list' | 'detail' | 'locked';
  /** True when the pane sits on the bottom tab bar, which already covers the bottom inset. */
  isAboveTabBar: boolean;
  /** Absent where the header has no back button. */
  onBack?: () => void;
  /** Present in a detail pane: the width that the list beside it takes. */
  listWidth?: number;
  /** Present in a list pane. Called through `useReportEmptyList`. */
  onEmptyChange?: (isEmpty: boolean) => void;
}

export const PaneContext = createContext<Pane>({ kind: 'single', isAboveTabBar: false });

/** While `isEmpty`, the pane beside this list does not ask for a selection. `EmptyState` calls it. */
export function useReportEmptyList(isEmpty: boolean): void {
  const { onEmptyChange } = use(PaneContext);
  useLayoutEffect(() => {
    if (!isEmpty || !onEmptyChange) return;
    onEmptyChange(true);
    return () => onEmptyChange(false);
  }, [isEmpty, onEmptyChange]);
}
