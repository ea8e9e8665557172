export const notifications = {
  title: 'Inbox',
  openWithUnread: 'Inbox, {{count}} unread',
  filter: 'Show',
  unread: 'Unread',
  unreadWithCount: 'Unread ({{count}})',
  markAllRead: 'Mark all read',
  selectTitle: 'Choose a notification',
  selectMessage: 'It opens here, so you can act on it right away.',
  emptyTitle: 'Nothing here yet',
  emptyMessage:
    'You hear here when it is your turn, when shifts are confirmed and when they change.',
  noUnreadTitle: 'You’re all caught up',
  noUnreadMessage: 'You have read everything in your inbox.',
  writeLabels: { markRead: 'Mark “{{title}}” as read', markAllRead: 'Mark the inbox as read' },
};
