export const notifications = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  earlier: 'Earlier',
  messageCount: '{{count}} messages',
  dismiss: 'Dismiss notification',
  empty: {
    title: 'Nothing new',
    member: 'New applications, mentions and messages from founders will appear here.',
    founder: 'Status changes, requests, messages and meetings will appear here.',
    memberAction: 'Review applications',
    founderAction: 'See your applications',
  },
  hints: {
    notifications: {
      title: 'Catch up quickly',
      body: 'Tap a notification to open it, or mark them all as read here.',
    },
  },
} as const;
