export const outbox = {
  title: 'Waiting to send',
  pending: 'Waiting to send',
  failed: 'Not sent',
  view: 'View',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  offline: 'You are offline',
  offlineMessage: 'Calculators and saved quotes still work.',
  pendingCount_one: '{{count}} item will be sent once you are back online.',
  pendingCount_other: '{{count}} items will be sent once you are back online.',
  failedCount_one: '{{count}} item could not be sent.',
  failedCount_other: '{{count}} items could not be sent.',
  explanation:
    'Everything here is saved on this phone. It is sent automatically as soon as there is a connection.',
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
