export const privacy = {
  title: 'Privacy',
  notice: {
    title: 'Privacy notice',
    open: 'How we use your data',
    controller: 'Data controller',
    missingTitle: 'Not published yet',
    missingMessage: 'The company has not added its privacy notice yet.',
  },
  export: { action: 'Export my data', hint: 'Your records, without attachments' },
  deletion: {
    action: 'Delete my account',
    title: 'Delete your account?',
    subtitle: 'It closes at once, and we erase its data within 7\u00A0days.',
    effects: {
      profile: {
        title: 'Profile and quotes',
        message: 'Erased, with anything that is waiting on this phone.',
      },
      files: {
        title: 'Documents and photos',
        message: 'Erased. Save the documents you need, such as warranty cards, first.',
      },
      points: {
        title: 'Points and orders',
        message: 'Your points expire, and unshipped orders are cancelled.',
      },
      tickets: {
        title: 'Service requests',
        message: 'Only their type, status and dates stay, with nothing about you.',
      },
      leads: {
        title: 'Leads',
        message: 'Yours are erased. Customers’ contact requests go back to the office.',
      },
      work: {
        title: 'Your work for the company',
        message: 'Replies, documents and content stay, unlinked from you.',
      },
    },
    confirmTitle: 'This cannot be undone',
    confirmMessage: 'The account {{email}} will be deleted for good.',
    confirm: 'Delete for good',
    doneTitle: 'Your account has been deleted',
    doneMessage: 'We will erase its data within 7\u00A0days.',
  },
};
