import { HygieneScreen } from '@/screens/hygiene/HygieneScreen';
import { HygieneTemplatesScreen } from '@/screens/hygiene/HygieneTemplatesScreen';
import type { ScreenTable, SelectionParams } from '../screenTable';

export type HygieneView = 'today' | 'history' | 'flagged';

export type HygieneRoutes = {
  /** `storeId` is an admin's chosen store, and `selectedId` a check's id. */
  Hygiene: { view?: HygieneView; storeId?: string; selectedId?: string } | undefined;
  /** `selectedId` is a store's id. */
  HygieneTemplates: SelectionParams;
};

export const hygieneScreens: ScreenTable<HygieneRoutes> = {
  Hygiene: {
    component: HygieneScreen,
    path: 'hygiene',
    tab: { icon: 'check-square', labelKey: 'hygiene.title' },
  },
  HygieneTemplates: {
    component: HygieneTemplatesScreen,
    path: 'hygiene-templates/:selectedId?',
    roles: ['admin'],
  },
};
