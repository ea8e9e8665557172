import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { MonthFormValues } from '@/forms/shiftForms';
import type { ErrorTargetForm } from '@/forms/showFormError';
import { useApiPages } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { formatDate, formatMonth } from '@/utils/format';

/** One key for a month and its shifts, so that a queued confirmation follows the queued assignments. */
export const getMonthKey = (shiftMonthId: string) => `shift-month:${shiftMonthId}`;

export function useShiftMonths(storeId: string) {
  const { query, items = [] } = useApiPages('GET /shift-months', { query: { storeId, limit: 6 } });
  const pendingMonths = usePendingWrites('POST /shift-months')
    .map(({ input }) => input.body)
    .filter((body) => body.storeId === storeId && !items.some(({ id }) => id === body.id));
  return { query, months: items, pendingMonths };
}

export function useShiftChanges(shiftMonthId: string) {
  return useApiPages('GET /shift-months/{id}/changes', { path: { id: shiftMonthId } });
}

export function useOpenMonth(storeId: string) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();

  function openMonth(values: MonthFormValues, form: ErrorTargetForm<MonthFormValues>) {
    const id = randomUUID();
    const month = formatMonth(values.month);
    return send(
      'POST /shift-months',
      { body: { id, storeId, ...values } },
      {
        recordKey: getMonthKey(id),
        label: t('shifts.team.openNamed', { month }),
        successMessage: t('shifts.team.opened', { month }),
        form,
      },
    );
  }

  return { openMonth, isSending };
}

/** True while the month's confirmation or a new deadline is queued. */
export function useIsMonthPending(shiftMonthId: string): boolean {
  return usePendingWrites('POST /shift-months/{id}/confirm', 'PATCH /shift-months/{id}').some(
    ({ input }) => input.path.id === shiftMonthId,
  );
}

export function useMonthWrites(shiftMonth: Schemas['ShiftMonth']) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  const today = useToday(shiftMonth.timeZone);
  const path = { id: shiftMonth.id };
  const month = formatMonth(shiftMonth.month);
  const describeWrite = (label: string, successMessage: string) => ({
    recordKey: getMonthKey(shiftMonth.id),
    label,
    successMessage,
  });

  return {
    isSending,
    moveDeadline: (prefDeadline: string, form: ErrorTargetForm<{ prefDeadline: string }>) =>
      send(
        'PATCH /shift-months/{id}',
        { path, body: { prefDeadline } },
        {
          ...describeWrite(
            t('shifts.deadline.writeLabel', { month }),
            prefDeadline < today
              ? t('shifts.deadline.closed')
              : t('shifts.deadline.moved', { date: formatDate(prefDeadline) }),
          ),
          form,
        },
      ),
    remindUnsubmitted: () =>
      send(
        'POST /shift-months/{id}/remind',
        { path },
        describeWrite(
          t('shifts.submissions.remindLabel', { month }),
          t('shifts.submissions.reminded'),
        ),
      ),
    confirmMonth: () =>
      send(
        'POST /shift-months/{id}/confirm',
        { path },
        describeWrite(
          t('shifts.confirm.title', { month }),
          t('shifts.confirm.confirmed', { month }),
        ),
      ),
    deleteMonth: () =>
      send(
        'DELETE /shift-months/{id}',
        { path },
        describeWrite(
          t('shifts.board.deleteTitle', { month }),
          t('shifts.board.deleted', { month }),
        ),
      ),
  };
}
