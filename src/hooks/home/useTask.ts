import { useDraft } from '@/hooks/api/useDraft';
import { useIsPending, usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { getDraftKey, getRecordKey, type LocalDraft } from '@/utils/evaluationSteps';

type Task = Schemas['HomeTask'];

/** What this device knows about a task and the server does not yet: its queued submit and its draft. */
export function useLocalTaskState({ kind, subjectId, doneCount, totalCount }: Task) {
  const id = subjectId ?? '';
  const isSingleEvaluation = kind === 'goals' || kind === 'self' || totalCount === 1;
  const isEvaluationPending = useIsPending(getRecordKey(id)) && isSingleEvaluation;
  const isPreferencePending = usePendingWrites('PUT /shift-months/{id}/preference').some(
    ({ input }) => input.path.id === id,
  );
  const isCheckPending = usePendingWrites('POST /hygiene-checks').some(
    ({ input }) => input.body.storeId === id,
  );
  const draftScores = useDraft<LocalDraft>(getDraftKey(id, 'self'))?.content.scores ?? {};
  return {
    isPending:
      isEvaluationPending ||
      (kind === 'shift_preferences' && isPreferencePending) ||
      isCheckPending,
    doneCount: Math.max(doneCount, kind === 'self' ? Object.keys(draftScores).length : 0),
  };
}

export function useOpenTask() {
  const navigation = useAppNavigation();
  return ({ kind, subjectId }: Task): void => {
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
