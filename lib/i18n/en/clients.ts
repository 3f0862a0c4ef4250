export const clients = {
  form: {
    name: 'Name',
    namePlaceholder: 'Person or company',
    email: 'Email',
    emailHint: 'Invoices and receipts go here.',
    country: 'Country',
    address: 'Billing address',
  },
  picker: {
    title: 'Choose a client',
    search: 'Search clients',
    add: 'New client',
    addNamed: 'Add “{{name}}”',
    addTitle: 'New client',
    submit: 'Add client',
    offline: "You're offline, so your saved clients will show once you reconnect.",
  },
} as const;
