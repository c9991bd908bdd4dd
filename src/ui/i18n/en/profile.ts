export const profile = {
  title: 'Profile',
  roles: { customer: 'Customer', sales: 'Salesperson', staff: 'Service coordinator' },
  email: 'Email',
  phone: 'Phone',
  verification: {
    title: 'Confirm your email',
    message: 'Open the link we sent you.',
    resend: 'Send again',
    resent: 'We have sent a new link.',
  },
  language: {
    title: 'Language',
    hint: 'Also used for emails, notifications and PDFs.',
  },
  appearance: { title: 'Appearance', system: 'Auto', light: 'Light', dark: 'Dark' },
  account: 'Account',
  details: {
    title: 'Personal details',
    emailHint: 'You sign in with this address, so it cannot be changed.',
    saved: 'Your details are saved.',
  },
  notifications: {
    title: 'Notifications',
    push: {
      label: 'Push notifications',
      description: 'Service requests, replies, points and orders',
    },
    email: { label: 'By email', description: 'Changes to your service requests' },
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    title: 'Set a new password',
    subtitle: 'Your other devices will be signed out.',
    current: 'Current password',
    currentHint: 'Forgot it? Sign out, then sign in with an email link.',
    new: 'New password',
    save: 'Save password',
    saved: 'Your new password is set.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data stays in your account and is removed from this phone.',
    waiting_one:
      '{{count}} item has not been sent yet. It stays on this phone and is sent when you next sign in here.',
    waiting_other:
      '{{count}} items have not been sent yet. They stay on this phone and are sent when you next sign in here.',
  },
};
