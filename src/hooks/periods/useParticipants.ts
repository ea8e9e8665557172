import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { useApiPages, useApiQuery } from '@/hooks/api/useApiQuery';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { RequestInput, Schemas } from '@/services/api/types';
import { getPeriodRecordKey } from './usePeriods';

export type Participant = Schemas['PeriodParticipant'];
export type ParticipantFilter = NonNullable<
  RequestInput<'GET /periods/{id}/participants'>['query']
>;

/** The `storeId` filter for the people who have no store. */
export const NO_STORE_ID = 'none';

export function useParticipants(id: string, query: ParticipantFilter) {
  return useApiPages(
    'GET /periods/{id}/participants',
    { path: { id }, query },
    { keepsPreviousData: query.search !== undefined },
  );
}

/** The ids of the evaluations that a queued reassignment, cancellation or restoration will change. */
export function usePendingParticipantIds(): string[] {
  const reassignments = usePendingWrites('POST /periods/{id}/reassign');
  const others = usePendingWrites(
    'POST /evaluations/{id}/cancel',
    'POST /evaluations/{id}/restore',
  );
  return [
    ...reassignments.flatMap(({ input }) => input.body.evaluationIds),
    ...others.map(({ input }) => input.path.id),
  ];
}

export function useEvaluatorOptions(id: string, storeId: string | undefined) {
  return useApiQuery('GET /periods/{id}/evaluators', { path: { id }, query: { storeId } });
}

export function useParticipantWrites(periodId: string) {
  const { t } = useTranslation();
  const { send } = useWrite();
  const buildWriteOptions = (action: 'reassign' | 'cancel' | 'restore', name: string) => ({
    recordKey: getPeriodRecordKey(periodId),
    label: t(`periods.writeLabels.${action}`, { name }),
    successMessage: t(`periods.toasts.${action}`, { name }),
  });

  return {
    reassignEvaluations: (evaluationIds: string[], { id, name }: Schemas['EvaluatorOption']) =>
      send(
        'POST /periods/{id}/reassign',
        { path: { id: periodId }, body: { evaluationIds, evaluatorId: id } },
        buildWriteOptions('reassign', name),
      ),
    cancelEvaluation: ({ id, userName }: Participant) =>
      send(
        'POST /evaluations/{id}/cancel',
        { path: { id } },
        buildWriteOptions('cancel', userName),
      ),
    restoreEvaluation: ({ id, userName }: Participant) =>
      send(
        'POST /evaluations/{id}/restore',
        { path: { id } },
        buildWriteOptions('restore', userName),
      ),
  };
}

/** Never queued, since a reminder that is sent hours later may reach someone who has finished. */
export function useReminders(id: string) {
  const { t } = useTranslation();
  const { api } = useSession();
  const showToast = useToast();
  const { run, isRunning } = useOnlineAction();

  /** Without `evaluationIds`, reminds everyone who is late. */
  async function sendReminders(evaluationIds?: string[]) {
    const result = await run(() =>
      api.request('POST /periods/{id}/reminders', { path: { id }, body: { evaluationIds } }),
    );
    if (result) showToast(t('periods.people.remindedToast', { count: result.recipientCount }));
  }

  return { sendReminders, isReminding: isRunning };
}
