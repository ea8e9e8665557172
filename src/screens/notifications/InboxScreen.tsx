import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { Button } from '@/components/ui/Button';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useOpenSubject } from '@/hooks/notifications/useOpenSubject';

export function InboxScreen() {
  const { t } = useTranslation();
  const openSubject = useOpenSubject();
  const [showsOnlyUnread, setShowsOnlyUnread] = useState(false);
  const { query, notifications, unreadCount, markRead, markAllRead } =
    useNotifications(showsOnlyUnread);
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
            onPress={() => {
              if (notification.isUnread) void markRead(notification);
              openSubject(notification);
            }}
          />
        )}
      />
    </Screen>
  );
}
