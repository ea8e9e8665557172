import { useTranslation } from 'react-i18next';
import type { ShiftFormValues } from '@/forms/shiftForms';
import type { ErrorTargetForm } from '@/forms/showFormError';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useWrite } from '@/hooks/api/useWrite';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RequestBody, RequestInput } from '@/services/api/types';
import type { Assignment } from '@/utils/shiftBoard';
import { describeShift } from '@/utils/shifts';
import { getMonthKey } from './useShiftMonths';

export type CopyInput = Required<RequestBody<'POST /shift-months/{id}/copy'>>;

/** A preview describes one state of a form, so it is dropped from the cache as soon as it is unused. */
function usePreviewOptions(isEnabled = true) {
  return { enabled: useIsOnline() && isEnabled, gcTime: 0 };
}

export function useShiftPreview(query: RequestInput<'GET /shifts/preview'>['query']) {
  return useApiQuery('GET /shifts/preview', { query }, usePreviewOptions());
}

export function useCopyPreview(
  id: string,
  { targetDates, respectsPreferences, ...source }: CopyInput,
) {
  const query = {
    ...source,
    targetDates: targetDates.join(','),
    respectsPreferences: `${respectsPreferences}` as const,
  };
  const options = usePreviewOptions(targetDates.length > 0);
  return useApiQuery('GET /shift-months/{id}/copy-preview', { path: { id }, query }, options);
}

export function useShiftWrites(shiftMonthId: string) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  const recordKey = getMonthKey(shiftMonthId);

  function saveShift(
    { id, isNew, name }: { id: string; isNew: boolean; name: string },
    values: ShiftFormValues & { date: string },
    form: ErrorTargetForm<ShiftFormValues>,
  ) {
    const options = {
      recordKey,
      form,
      label: t('shifts.assign.saveLabel', { name, shift: describeShift(values) }),
      successMessage: t(isNew ? 'shifts.assign.assigned' : 'common.saved'),
    };
    return isNew
      ? send('POST /shifts', { body: { id, shiftMonthId, ...values } }, options)
      : send('PATCH /shifts/{id}', { path: { id }, body: values }, options);
  }

  function removeShift({ person, shift }: Assignment) {
    const labelValues = { name: person.displayName, shift: describeShift(shift) };
    return send(
      'DELETE /shifts/{id}',
      { path: { id: shift.id } },
      {
        recordKey,
        label: t('shifts.assign.removeLabel', labelValues),
        successMessage: t('shifts.assign.removed'),
      },
    );
  }

  function copyShifts(body: CopyInput) {
    return send(
      'POST /shift-months/{id}/copy',
      { path: { id: shiftMonthId }, body },
      { recordKey, label: t('shifts.copy.title'), successMessage: t('shifts.copy.copied') },
    );
  }

  return { saveShift, removeShift, copyShifts, isSending };
}
