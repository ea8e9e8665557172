import { useTranslation } from 'react-i18next';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/format';

/** Names the queued writes of a store's closed mark for one day. */
export const getDayMarkKey = (storeId: string, date: string) => `hygiene-day:${storeId}:${date}`;

/** `isMarkedClosed` follows the latest queued write, so that an offline mark can be undone. */
export function useDayMark(storeId: string, { date, closure }: Schemas['HygieneDay']) {
  const { t } = useTranslation();
  const { send } = useWrite();
  const recordKey = getDayMarkKey(storeId, date);
  const pendingBody = usePendingWrites('PUT /stores/{id}/hygiene-days/{date}')
    .filter((write) => write.recordKey === recordKey)
    .at(-1)?.input.body;

  const markDay = (isMarkedClosed: boolean) =>
    send(
      'PUT /stores/{id}/hygiene-days/{date}',
      { path: { id: storeId, date }, body: { isMarkedClosed } },
      {
        recordKey,
        label: t('hygiene.day.writeLabel', { date: formatDate(date) }),
        successMessage: t(isMarkedClosed ? 'hygiene.day.marked' : 'hygiene.day.unmarked', {
          date: formatDate(date),
        }),
      },
    );

  return {
    isMarkedClosed: pendingBody?.isMarkedClosed ?? closure === 'marked',
    isPending: pendingBody !== undefined,
    markDay,
  };
}
