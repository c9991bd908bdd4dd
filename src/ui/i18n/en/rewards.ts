export const rewards = {
  title: 'Rewards',
  balance: 'Your points',
  refresh: 'Refresh',
  points_one: '{{count, number}}\u00A0point',
  points_other: '{{count, number}}\u00A0points',
  home: { earn: 'Earn {{points}} for each friend', refer: 'Refer' },
  section: { store: 'Store', referrals: 'Referrals', orders: 'Orders', history: 'History' },
  store: {
    redeem: 'Redeem',
    outOfStock: 'Out of stock',
    stock: '{{count, number}} in stock',
    missing_one: '{{count, number}}\u00A0point missing',
    missing_other: '{{count, number}}\u00A0points missing',
  },
  empty: {
    store: {
      title: 'New rewards are coming',
      message: 'Your points do not expire, so you can start collecting now.',
    },
    offline: {
      title: 'The store needs a connection',
      message: 'Your points are safe. Go online to see what is in stock.',
    },
    referrals: {
      title: 'No referrals yet',
      message: 'Earn {{points}}\u00A0points for every friend who signs a contract with us.',
    },
    orders: {
      title: 'No orders yet',
      message: 'Exchange points for a reward and follow its status here.',
      action: 'Browse the store',
    },
    history: {
      title: 'No points yet',
      message: 'Every point that you earn or spend will be listed here.',
    },
  },
  history: {
    balance: 'balance {{points}}',
    kind: { referral: 'Referral', redemption: 'Reward', refund: 'Refund' },
  },
  redeem: {
    title: 'Reward',
    cost: 'Cost',
    balance: 'You have',
    address: 'Delivery address',
    street: 'Street and number',
    postalCode: 'Postcode',
    city: 'City',
    confirm: 'Redeem for {{cost}}',
    done: 'Reward ordered',
  },
  order: {
    title: 'Your order',
    status: { pending: 'Preparing', shipped: 'Shipped', cancelled: 'Cancelled' },
    headline: {
      pending: 'We are preparing your reward',
      shipped: 'Your reward has been sent',
      cancelled: 'This order was cancelled',
    },
    explanation: {
      pending: 'Ordered on {{date}}. You can cancel until we ship it.',
      shipped: 'It left us on {{date}}. Enjoy!',
      cancelled: 'The points went back to your account on {{date}}.',
    },
    cancel: {
      action: 'Cancel order',
      title: 'Cancel this order?',
      message: 'We will return {{points}} to the account straight away.',
      dismiss: 'Keep order',
      done: 'Order cancelled, points returned',
    },
    ship: {
      action: 'Mark as shipped',
      title: 'Has the parcel been sent?',
      message: 'We will tell the customer. The order can then no longer be cancelled.',
      dismiss: 'Not yet',
      done: 'Marked as shipped',
    },
  },
  staff: {
    statusFilter: 'Status',
    filter: { pending: 'To ship', shipped: 'Shipped', cancelled: 'Cancelled' },
    emptyTitle: 'No orders here',
    emptyMessage: {
      pending: 'When a customer redeems a reward, it waits here with the address.',
      shipped: 'Orders that you mark as shipped will be listed here.',
      cancelled: 'Orders cancelled by you or by a customer will be listed here.',
    },
  },
};
