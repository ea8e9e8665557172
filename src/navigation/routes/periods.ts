import type { ParticipantFilter } from '@/hooks/periods/useParticipants';
import { PeriodCalibrationScreen } from '@/screens/periods/PeriodCalibrationScreen';
import { PeriodEnrollmentScreen } from '@/screens/periods/PeriodEnrollmentScreen';
import { PeriodFinalizationScreen } from '@/screens/periods/PeriodFinalizationScreen';
import { PeriodFormScreen } from '@/screens/periods/PeriodFormScreen';
import { PeriodPeopleScreen } from '@/screens/periods/PeriodPeopleScreen';
import { PeriodsScreen } from '@/screens/periods/PeriodsScreen';
import type { ScreenTable, SelectionParams } from '../screenTable';

export type PeriodRoutes = {
  Periods: SelectionParams;
  /** Without `periodId`, it creates a period. */
  PeriodForm: { periodId: string } | undefined;
  PeriodEnrollment: { periodId: string };
  PeriodPeople: { periodId: string } & ParticipantFilter;
  PeriodCalibration: { periodId: string };
  PeriodFinalization: { periodId: string };
};

export const periodScreens: ScreenTable<PeriodRoutes> = {
  Periods: { component: PeriodsScreen, path: 'periods/:selectedId?', roles: ['manager', 'admin'] },
  PeriodForm: { component: PeriodFormScreen, path: 'period-form/:periodId?', roles: ['admin'] },
  PeriodEnrollment: {
    component: PeriodEnrollmentScreen,
    path: 'periods/:periodId/enrollment',
    roles: ['admin'],
  },
  PeriodPeople: {
    component: PeriodPeopleScreen,
    path: 'periods/:periodId/people',
    roles: ['manager', 'admin'],
  },
  PeriodCalibration: {
    component: PeriodCalibrationScreen,
    path: 'periods/:periodId/calibration',
    roles: ['admin'],
  },
  PeriodFinalization: {
    component: PeriodFinalizationScreen,
    path: 'periods/:periodId/finalization',
    roles: ['admin'],
  },
};
