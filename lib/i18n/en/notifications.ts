export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  allRead: 'All marked as read.',
  unread: 'Unread',
  preferences: 'Notification settings',
  empty: {
    title: "You're all caught up",
    body: 'Payments, deposits and anything that needs you will appear here.',
    action: 'Choose what you hear about',
  },
  permission: {
    askTitle: 'Know the moment you get paid',
    askBody: 'Get an alert on this phone for payments, deposits and deadlines.',
    ask: 'Turn on notifications',
    deniedTitle: 'Notifications are off on this phone',
    deniedBody: {
      ios: 'In Settings, choose Notifications, then switch on Allow Notifications. Emails still arrive.',
      android:
        'In Settings, choose Notifications, then allow them for Paidwick. Emails still arrive.',
    },
  },
  channels: { push: 'Push', email: 'Email' },
  emailRequired: 'Always on, to keep your account safe',
  inboxNote: 'Everything still appears in your notifications in the app.',
  kinds: {
    payments: { title: 'Payments', description: 'Paid, declined and refunded' },
    invoices: { title: 'Invoices', description: 'Overdue, repeated and undelivered' },
    protection: { title: 'Invoice protection', description: 'Decisions and funding' },
    banking: { title: 'Banking', description: 'Deposits, transfers and bills' },
    goals: { title: 'Savings goals', description: 'Targets reached and skipped months' },
    disputes: { title: 'Disputes', description: 'Deadlines and outcomes' },
    business: { title: 'Your company', description: 'Filing and EIN updates' },
    account: { title: 'Your account', description: 'Identity check and account status' },
    security: { title: 'Security', description: 'New sign-ins and linked banks' },
  },
} as const;
