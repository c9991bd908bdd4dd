export const shell = {
  profile: 'Profile',
  tabs: {
    home: 'Home',
    quotes: 'Quotes',
    service: 'Service',
    rewards: 'Rewards',
    learn: 'Learn',
    leads: 'Leads',
    tickets: 'Tickets',
    customers: 'Customers',
    manage: 'Manage',
  },
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This page may have been removed, or the link is out of date.',
    action: 'Go back',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you have saved is safe. Try again, or restart the app.',
  },
};
