import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useDraft } from '@/hooks/api/useDraft';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';
import { formatMonth } from '@/utils/format';
import type { DayPreference } from '@/utils/shifts';

type PreferenceDays = Schemas['ShiftPreference']['days'];

export const getPreferenceKey = (shiftMonthId: string) => `shift-preference:${shiftMonthId}`;

export function useShiftPreference(id: string) {
  return useApiQuery('GET /shift-months/{id}/preference', { path: { id } });
}

/** Edits stay in a draft on the device until they are submitted. */
export function usePreferenceEditor(preference: Schemas['ShiftPreference']) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const { send, isSending } = useWrite();
  const key = getPreferenceKey(preference.shiftMonthId);
  const draft = useDraft<PreferenceDays>(key);
  const pendingDays = usePendingWrites('PUT /shift-months/{id}/preference')
    .filter(({ recordKey }) => recordKey === key)
    .at(-1)?.input.body.days;
  const isEditable = preference.allowedActions.includes('submit');
  const days = isEditable ? (draft ?? pendingDays ?? preference.days) : preference.days;

  /** An undefined answer clears its day. */
  function setAnswers(dates: string[], getAnswer: (date: string) => DayPreference | undefined) {
    const nextDays = { ...days };
    for (const date of dates) {
      const answer = getAnswer(date);
      if (answer) nextDays[date] = answer;
      else delete nextDays[date];
    }
    void drafts.save(key, nextDays);
  }

  const submitPreference = () =>
    send(
      'PUT /shift-months/{id}/preference',
      { path: { id: preference.shiftMonthId }, body: { days } },
      {
        recordKey: key,
        draftKey: key,
        label: t('shifts.preferences.writeLabel', { month: formatMonth(preference.month) }),
        successMessage: t('shifts.preferences.sent'),
      },
    );

  return {
    days,
    isEditable,
    hasDraft: draft !== undefined,
    isPending: pendingDays !== undefined,
    isSending,
    setAnswers,
    submitPreference,
  };
}
