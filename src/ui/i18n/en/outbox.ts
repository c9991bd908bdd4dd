export const outbox = {
  title: 'Waiting to send',
  pending: 'Waiting to send',
  failed: 'Not sent',
  view: 'View',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  offline: 'You are offline',
  offlineMessage: {
    customer: 'Calculators and problem reports still work.',
    sales: 'Calculators, quotes and leads still work.',
    staff: 'Changes need a connection.',
  },
  offlineWithPending: 'We will send everything once you are back online.',
  failedCount_one: '{{count}} item could not be sent.',
  failedCount_other: '{{count}} items could not be sent.',
  explanation: 'Saved on this phone. We will send it automatically.',
  sendNow: 'Send now',
  empty: {
    title: 'Everything is sent',
    message: 'What you save without a connection waits here until it reaches us.',
    action: 'Go back',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this item?',
    message: 'It has not been sent and will be removed from this phone. This cannot be undone.',
  },
  resources: {
    language: 'Language change',
    quote: { create: 'New quote', update: 'Changes to a quote', delete: 'Deleting a quote' },
    unknown: 'Saved change',
  },
};
