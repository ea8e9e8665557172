import { createContext } from 'react';

export interface Pane {
  /** `list` and `detail` are the two sides of the two-pane layout. `locked` is an idle shared tablet. */
  kind: 'single' | 'list' | 'detail' | 'locked';
  /** True when the pane sits on the bottom tab bar, which already covers the bottom inset. */
  isAboveTabBar: boolean;
  /** Absent where the header has no back button. */
  onBack?: () => void;
}

export const PaneContext = createContext<Pane>({ kind: 'single', isAboveTabBar: false });
