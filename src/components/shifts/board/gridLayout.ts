import { useIsWide } from '@/hooks/useIsWide';

export const DAY_COLUMN_WIDTH = 96;
/** The columns have a fixed width, so text in them scales less than elsewhere. */
export const GRID_FONT_SCALE = 1.15;

export function useNameColumnWidth(): number {
  return useIsWide() ? 184 : 120;
}
