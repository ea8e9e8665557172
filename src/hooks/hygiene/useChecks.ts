import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/contexts/SessionContext';
import {
  buildResult,
  listReportableAnswers,
  type Answer,
  type CheckFormValues,
} from '@/forms/hygieneCheckForm';
import { useApiQuery, useSetApiData } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import { useNow } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { MINUTE_MS } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { getHygieneDate } from '@/utils/hygiene';

/** Names both the draft and the queued writes of a store's check for one day. */
export const getCheckKey = (storeId: string, date: string) => `hygiene-check:${storeId}:${date}`;

/** `date` is the current hygiene day, which may be later than the cached response's. */
export function useHygieneToday(storeId: string) {
  const now = useNow();
  // A kitchen tablet stays on this screen, and has to learn that someone submitted from their phone.
  const query = useApiQuery(
    'GET /stores/{id}/hygiene-today',
    { path: { id: storeId } },
    { refetchInterval: MINUTE_MS },
  );
  const date = query.data && getHygieneDate(query.data, now.getTime() - query.dataUpdatedAt);
  return { query, date };
}

export function useCheck(id: string) {
  return useApiQuery('GET /hygiene-checks/{id}', { path: { id } });
}

export function usePendingCheck(storeId: string, date: string) {
  return usePendingWrites('POST /hygiene-checks').find(
    (write) => write.recordKey === getCheckKey(storeId, date),
  )?.input.body;
}

/** The dates for which this device holds unsent answers, oldest first. */
export function useCheckDraftDates(storeId: string): string[] {
  const keyPrefix = getCheckKey(storeId, '');
  return useStore(
    useSession().drafts.state,
    useShallow((drafts) =>
      Object.keys(drafts)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length))
        .sort(),
    ),
  );
}

export function useCheckWrites(today: Schemas['HygieneToday'], isFromSharedTablet: boolean) {
  const { t } = useTranslation();
  const { drafts, queue } = useSession();
  const { send, isSending } = useWrite();
  const setApiData = useSetApiData();
  const { storeId } = today.template;

  function buildSubmission(values: CheckFormValues, answers: Answer[]) {
    const { date, templateVersion, typedName } = values;
    const results = Object.fromEntries(
      answers.map((answer) => [answer.item.id, buildResult(answer)]),
    );
    const key = getCheckKey(storeId, date);
    return {
      body: { templateVersion, results, isFromSharedTablet, typedName },
      options: {
        recordKey: key,
        draftKey: key,
        photoPaths: Object.values(results).flatMap(({ photoPath }) => photoPath ?? []),
      },
    };
  }

  /** Takes a day's refused write off the list of unsent changes, once its answers have been dealt with. */
  function dismissRefusedWrites(date: string) {
    for (const { id, recordKey } of queue.state.getState().refused) {
      if (recordKey === getCheckKey(storeId, date)) void queue.discard(id);
    }
  }

  async function submitCheck(values: CheckFormValues) {
    const { id, date } = values;
    const { body, options } = buildSubmission(values, values.answers);
    dismissRefusedWrites(date);
    const outcome = await send(
      'POST /hygiene-checks',
      { body: { ...body, id, storeId, date } },
      {
        ...options,
        label: t('hygiene.checklist.writeLabel', { date: formatDate(date) }),
        successMessage: t('hygiene.checklist.submitted'),
      },
    );
    if (outcome.status === 'sent' && !outcome.data.isLate) {
      const check = outcome.data;
      const recentChecks = [check, ...today.recentChecks];
      const updated = { ...today, asOf: check.submittedAt, date, check, recentChecks };
      setApiData('GET /stores/{id}/hygiene-today', { path: { id: storeId } }, updated);
    }
    return outcome;
  }

  function reportAnswers(checkId: string, values: CheckFormValues) {
    const { body, options } = buildSubmission(values, listReportableAnswers(values));
    dismissRefusedWrites(values.date);
    return send(
      'POST /hygiene-checks/{id}/report',
      { path: { id: checkId }, body },
      {
        ...options,
        label: t('hygiene.unsent.writeLabel', { date: formatDate(values.date) }),
        successMessage: t('hygiene.unsent.added'),
      },
    );
  }

  function discardAnswers(date: string) {
    dismissRefusedWrites(date);
    void drafts.remove(getCheckKey(storeId, date));
  }

  return { submitCheck, reportAnswers, discardAnswers, isSending };
}
