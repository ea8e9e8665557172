import type { TextStyle } from 'react-native';

export const GUTTER = 20;
export const TOUCH_TARGET = 44;
/** Without the bottom inset. */
export const TAB_BAR_HEIGHT = 60;
export const TWO_PANE_MIN_WIDTH = 768;
export const CONTENT_MAX_WIDTH = 760;

export const radius = { badge: 6, inset: 8, card: 12, group: 16, round: 999 };

export const typography = {
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  reading: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
