import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import type { Selection } from '@/navigation/ListDetail';
import { NotificationCard } from './NotificationCard';
import { getSubjectKey } from './subjectKey';

export function NotificationList({ selectedId, onSelect }: Selection) {
  const { t } = useTranslation();
  const [openedId, setOpenedId] = useState<string>();
  const [showsOnlyUnread, setShowsOnlyUnread] = useState(false);
  const { query, notifications, unreadCount, markRead, markAllRead } =
    useNotifications(showsOnlyUnread);
  // Several notifications can have the selected subject, and only one is highlighted.
  const candidates = notifications?.filter((item) => getSubjectKey(item) === selectedId) ?? [];
  const selected = candidates.find(({ id }) => id === openedId) ?? candidates[0];
  const unreadLabel =
    unreadCount > 0
      ? t('notifications.unreadWithCount', { count: unreadCount })
      : t('notifications.unread');

  return (
    <Screen
      title={t('notifications.title')}
      scrolls={false}
      actions={
        unreadCount > 0 && (
          <Button variant="link" label={t('notifications.markAllRead')} onPress={markAllRead} />
        )
      }
      toolbar={
        <SegmentedControl
          label={t('notifications.filter')}
          options={[
            { value: false, label: t('common.all') },
            { value: true, label: unreadLabel },
          ]}
          value={showsOnlyUnread}
          onChange={setShowsOnlyUnread}
        />
      }
    >
      <QueryList
        query={query}
        items={notifications}
        getKey={({ id }) => id}
        empty={
          showsOnlyUnread
            ? {
                icon: 'check',
                tone: 'success',
                title: t('notifications.noUnreadTitle'),
                message: t('notifications.noUnreadMessage'),
              }
            : {
                icon: 'bell',
                title: t('notifications.emptyTitle'),
                message: t('notifications.emptyMessage'),
              }
        }
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            isSelected={notification === selected}
            onPress={() => {
              if (notification.isUnread) void markRead(notification);
              setOpenedId(notification.id);
              onSelect(getSubjectKey(notification));
            }}
          />
        )}
      />
    </Screen>
  );
}
