export const referrals = {
  refer: 'Refer a friend',
  usedCode: 'Used your code',
  deletedAccount: 'Deleted account',
  status: {
    submitted: 'Received',
    contacted: 'In talks',
    contracted: 'Signed',
    rejected: 'Closed',
  },
  progress: {
    submitted: 'We will call soon.',
    contacted: 'Your points arrive once the contract is signed.',
    contracted: 'You earned {{points}}. Thank you!',
    rejected: 'No contract this time.',
  },
  code: {
    label: 'Your code',
    title: 'Or share your code',
    explanation: 'Your friend enters it when creating an account.',
    copy: 'Copy code',
    copied: 'Code copied',
    share: 'Share code',
    invitation:
      'I recommend Promyk for heat pumps, solar and air conditioning. Their app gives you a quote with subsidies in a minute. Enter my code when you create an account: {{code}}',
  },
  form: {
    promise: 'for every friend who signs a contract with us',
    name: 'Friend’s name',
    phone: 'Friend’s phone',
    consent: 'My friend has agreed that Promyk may have these details and call them.',
    send: 'Send referral',
    sent: 'Thank you! We will call your friend soon.',
  },
  registration: {
    code: 'Referral code',
    hint: 'Optional, if a friend recommended us.',
    consent:
      'Promyk may call me about an offer, and the friend who referred me may see my name and whether I sign a contract.',
  },
  staff: {
    referredBy: 'Referred by {{name}}',
    filter: {
      submitted: 'New',
      contacted: 'Contacted',
      contracted: 'Signed',
      rejected: 'Rejected',
    },
    action: {
      contacted: 'Contacted',
      contracted: 'Signed',
      rejected: 'Reject',
      restore: 'Restore',
    },
    done: {
      contacted: 'Moved to Contacted',
      contracted: 'Contract confirmed',
      rejected: 'Moved to Rejected',
    },
    confirm: {
      title: 'Confirm the contract?',
      message: '{{friend}} has signed, so {{referrer}} receives {{points}}. This cannot be undone.',
      action: 'Confirm and award points',
    },
    emptyTitle: 'No referrals here',
    emptyMessage: {
      submitted: 'When a customer refers a friend, you will find the number to call here.',
      contacted: 'Referrals wait here between the first call and the decision.',
      contracted: 'Referrals that ended in a contract will be listed here.',
      rejected: 'Referrals that you reject will be listed here, and can be restored.',
    },
  },
};
