export const plans = {
  listTitle: 'Recurring plans',
  title: 'Recurring plan',
  new: 'New plan',
  empty: {
    title: 'Bill a retainer automatically',
    body: 'Charge a client every week or month, with a receipt each time.',
  },
  next: '{{interval}} · Next {{date}}',
  stages: {
    active: 'Active',
    retrying: 'Retrying',
    deactivated: 'Inactive',
    declined: 'Paused',
    method_removed: 'Paused',
    cancelled_by_client: 'Canceled',
  },
  notices: {
    retrying: {
      title: 'The last payment was declined',
      body: "We'll try again on {{date}}. Your client has been told.",
    },
    deactivated: {
      title: 'Deactivated on {{date}}',
      body: "Your client isn't charged until you reactivate this plan.",
    },
    declined: {
      title: 'Paused on {{date}}',
      body: "The payment and its retries were declined. Reactivating doesn't collect the missed payment, so charge it separately.",
    },
    method_removed: {
      title: 'Paused on {{date}}',
      body: 'Your client no longer had a saved card or bank account.',
    },
    cancelled_by_client: {
      title: 'Your client canceled on {{date}}',
      body: 'To bill them again, agree on a new plan with them.',
    },
  },
  requestMethod: 'Ask for another way to pay',
  details: {
    description: 'For',
    next: 'Next payment',
    method: 'Payment method',
    started: 'Started',
  },
  consent: {
    title: 'Client agreed {{time}}',
    quote: '“{{text}}”',
  },
  runs: {
    title: 'Payments',
    retryOf: 'Retry for {{date}}',
  },
  deactivate: {
    label: 'Deactivate plan',
    title: 'Deactivate this plan?',
    body: "{{name}} won't be charged again. You can reactivate it later, and the time in between is never billed.",
    confirm: 'Deactivate',
    cancel: 'Keep it active',
    done: 'Plan deactivated',
  },
  reactivate: {
    label: 'Reactivate plan',
    title: 'Reactivate this plan?',
    body: "{{name}} will next be charged {{amount}} on {{date}}. Nothing is charged today, and we'll email them that it's back on.",
    confirm: 'Reactivate',
    cancel: 'Not now',
    done: 'Plan reactivated',
  },
} as const;
