import { CriteriaHistoryScreen } from '@/screens/criteria/CriteriaHistoryScreen';
import { CriteriaImportScreen } from '@/screens/criteria/CriteriaImportScreen';
import { CriteriaScreen } from '@/screens/criteria/CriteriaScreen';
import { CriteriaTemplateScreen } from '@/screens/criteria/CriteriaTemplateScreen';
import { CriterionScreen } from '@/screens/criteria/CriterionScreen';
import { MyCriteriaScreen } from '@/screens/criteria/MyCriteriaScreen';
import type { ScreenTable, SelectionParams } from '../screenTable';

/** A set's id is `<gradeId>_<courseId>`. */
export type CriteriaRoutes = {
  Criteria: SelectionParams;
  /** A `criterionId` that the set lacks opens a blank criterion. */
  Criterion: { setId: string; criterionId: string };
  CriteriaHistory: { setId: string };
  CriteriaTemplate: undefined;
  CriteriaImport: undefined;
  MyCriteria: { view?: 'next' } | undefined;
};

export const criteriaScreens: ScreenTable<CriteriaRoutes> = {
  Criteria: {
    component: CriteriaScreen,
    path: 'criteria/:selectedId?',
    roles: ['manager', 'admin'],
  },
  Criterion: {
    component: CriterionScreen,
    path: 'criterion/:setId/:criterionId',
    roles: ['admin'],
  },
  CriteriaHistory: {
    component: CriteriaHistoryScreen,
    path: 'criteria-history/:setId',
    roles: ['admin'],
  },
  CriteriaTemplate: {
    component: CriteriaTemplateScreen,
    path: 'criteria-template',
    roles: ['admin'],
  },
  CriteriaImport: { component: CriteriaImportScreen, path: 'criteria-import', roles: ['admin'] },
  MyCriteria: { component: MyCriteriaScreen, path: 'my-criteria' },
};
