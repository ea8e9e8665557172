import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';

const RECORD_KEY = 'notifications';

/** The inbox, with queued "mark read" writes applied. */
export function useNotifications(showsOnlyUnread: boolean) {
  const { t } = useTranslation();
  const { send } = useWrite();
  const { query, items, firstPage } = useApiPages('GET /notifications', {
    query: { unread: showsOnlyUnread ? 'true' : undefined },
  });
  const readIds = usePendingWrites('POST /notifications/{id}/read').map(
    ({ input }) => input.path.id,
  );
  const readUntil = usePendingWrites('POST /notifications/read').at(-1)?.input.body.createdUntil;

  const notifications = items?.map((item) => ({
    ...item,
    isUnread:
      item.readAt === null &&
      !readIds.includes(item.id) &&
      !(readUntil && item.createdAt <= readUntil),
  }));
  const newest = items?.[0];

  function countUnread(): number {
    const unreadOnServer = notifications?.filter(({ readAt }) => readAt === null) ?? [];
    const loadedCount = unreadOnServer.filter(({ isUnread }) => isUnread).length;
    // "Mark all read" also covers the pages that are not loaded.
    const unloadedCount = readUntil ? 0 : (firstPage?.unreadCount ?? 0) - unreadOnServer.length;
    return loadedCount + unloadedCount;
  }

  return {
    query,
    notifications,
    unreadCount: countUnread(),
    markRead: ({ id, title }: Schemas['Notification']) =>
      send(
        'POST /notifications/{id}/read',
        { path: { id } },
        { recordKey: RECORD_KEY, label: t('notifications.writeLabels.markRead', { title }) },
      ),
    markAllRead: () =>
      newest &&
      send(
        'POST /notifications/read',
        { body: { createdUntil: newest.createdAt } },
        { recordKey: RECORD_KEY, label: t('notifications.writeLabels.markAllRead') },
      ),
  };
}
