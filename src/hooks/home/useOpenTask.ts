import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';

export function useOpenTask() {
  const navigation = useAppNavigation();
  return ({ kind, subjectId }: Schemas['HomeTask']): void => {
    const id = subjectId ?? '';
    switch (kind) {
      case 'goals':
      case 'self':
        return navigation.navigate('Evaluations', { selectedId: id, view: 'mine' });
      case 'first':
      case 'final':
        return navigation.navigate('Evaluations', { selectedId: id, view: 'team' });
      case 'monthly_evaluations':
        return navigation.navigate('MonthlyEvaluations');
      case 'shift_preferences':
        return navigation.navigate('ShiftPreferences', { shiftMonthId: id });
      case 'shift_board':
        return navigation.navigate('ShiftBoard', { shiftMonthId: id });
      case 'open_shift_month':
        return navigation.navigate('Shifts', { view: 'team' });
      case 'missing_participants':
        return navigation.navigate('PeriodEnrollment', { periodId: id });
      case 'hygiene_check':
        return navigation.navigate('Hygiene', { view: 'today', storeId: id });
      case 'hygiene_flags':
        return navigation.navigate('Hygiene', { view: 'flagged' });
      case 'own_qualification':
        return navigation.navigate('MyProfile');
      case 'team_qualifications':
        return navigation.navigate('People', { expiring: true });
      case 'failed_invites':
        return navigation.navigate('Invites', { status: 'mail_failed' });
    }
  };
}
