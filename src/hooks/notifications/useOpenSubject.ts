import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';

export function useOpenSubject() {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  // A notification can outlast the role that received it, and staff have no route to these screens.
  const canManage = user.role !== 'staff';

  return ({ subjectType, subjectId }: Schemas['Notification']): void => {
    switch (subjectType) {
      case 'evaluation':
        return navigation.navigate('Evaluations', { selectedId: subjectId });
      case 'period':
        return canManage
          ? navigation.navigate('Periods', { selectedId: subjectId })
          : navigation.navigate('Evaluations');
      case 'shift_preference':
        return navigation.navigate('ShiftPreferences', { shiftMonthId: subjectId });
      case 'my_shifts':
        return navigation.navigate('Shifts');
      case 'shift_board':
        return canManage
          ? navigation.navigate('ShiftBoard', { shiftMonthId: subjectId })
          : navigation.navigate('Shifts');
      case 'hygiene_check':
        return navigation.navigate('HygieneCheck', { checkId: subjectId });
      case 'user':
        return canManage && subjectId !== user.id
          ? navigation.navigate('People', { selectedId: subjectId })
          : navigation.navigate('MyProfile');
    }
  };
}
