import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { PeriodFormValues } from '@/forms/periodForm';
import type { ErrorTargetForm } from '@/forms/showFormError';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';

type PeriodName = Pick<Schemas['Period'], 'id' | 'name'>;

/** Also the key of writes to the period's evaluations, so that a queued "close" follows them. */
export function getPeriodRecordKey(id: string): string {
  return `period:${id}`;
}

/** Without `id`, the key of a new period's draft. */
export function getPeriodDraftKey(id = 'new'): string {
  return getPeriodRecordKey(id);
}

export function usePeriods() {
  return useApiQuery('GET /periods', {});
}

/** The periods that were created on this device and that the server has not seen yet. */
export function useQueuedPeriods(stored: Schemas['Period'][]): Schemas['Period'][] {
  return usePendingWrites('POST /periods')
    .filter(({ input }) => !stored.some(({ id }) => id === input.body.id))
    .map(({ id, input }) => ({
      id,
      ...input.body,
      status: 'open',
      evaluationCount: 0,
      doneCount: 0,
      overdueCount: 0,
    }));
}

export function usePeriod(id: string) {
  return useApiQuery('GET /periods/{id}', { path: { id } });
}

export function usePeriodWrites() {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();

  function savePeriod(
    periodId: string | undefined,
    values: PeriodFormValues,
    form: ErrorTargetForm<PeriodFormValues>,
  ) {
    const id = periodId ?? randomUUID();
    const options = {
      form,
      recordKey: getPeriodRecordKey(id),
      draftKey: getPeriodDraftKey(periodId),
      label: t('periods.writeLabels.save', { name: values.name }),
      successMessage: t('common.saved'),
    };
    return periodId
      ? send('PATCH /periods/{id}', { path: { id }, body: values }, options)
      : send('POST /periods', { body: { id, ...values } }, options);
  }

  const buildWriteOptions = ({ id, name }: PeriodName, action: 'close' | 'reopen' | 'delete') => ({
    recordKey: getPeriodRecordKey(id),
    label: t(`periods.writeLabels.${action}`, { name }),
    successMessage: t(`periods.toasts.${action}`),
  });

  return {
    isSending,
    savePeriod,
    closePeriod: (period: PeriodName) =>
      send(
        'POST /periods/{id}/close',
        { path: { id: period.id } },
        buildWriteOptions(period, 'close'),
      ),
    reopenPeriod: (period: PeriodName) =>
      send(
        'POST /periods/{id}/reopen',
        { path: { id: period.id } },
        buildWriteOptions(period, 'reopen'),
      ),
    deletePeriod: (period: PeriodName) =>
      send(
        'DELETE /periods/{id}',
        { path: { id: period.id } },
        buildWriteOptions(period, 'delete'),
      ),
  };
}
