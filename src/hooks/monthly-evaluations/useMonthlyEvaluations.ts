import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { MonthlyEvaluationValues } from '@/forms/monthlyEvaluationForm';
import { useApiPages } from '@/hooks/api/useApiQuery';
import { useWrite } from '@/hooks/api/useWrite';
import { formatMonth } from '@/utils/format';
import { getRecordKey } from '@/utils/monthlyEvaluations';
import type { RosterEntry } from './useMonthlyRoster';

export function useOwnMonthlyEvaluations() {
  const { id } = useCurrentUser();
  return useApiPages('GET /monthly-evaluations', { query: { userId: id } });
}

export function useSaveMonthlyEvaluation(entry: RosterEntry) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  const { userId, userName: name, month, criteriaSet } = entry;

  function save(values: MonthlyEvaluationValues) {
    const options = {
      recordKey: getRecordKey(entry),
      draftKey: getRecordKey(entry),
      label: t('monthlyEvaluations.writeLabel', { name, month: formatMonth(month) }),
      successMessage: t('monthlyEvaluations.form.saved', { name }),
    };
    const id = entry.evaluation?.id ?? entry.pending?.id;
    if (id) return send('PATCH /monthly-evaluations/{id}', { path: { id }, body: values }, options);
    const body = {
      id: randomUUID(),
      userId,
      month,
      criteriaVersion: criteriaSet?.version,
      ...values,
    };
    return send('POST /monthly-evaluations', { body }, options);
  }

  return { save, isSending };
}
