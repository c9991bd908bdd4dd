import type { ReactElement } from 'react';

import { useProfile } from '@/api/profile/hooks';
import { SalesHomeScreen } from '@/components/sales/sales-home-screen';
import { QueueScreen } from '@/components/staff/queue/queue-screen';

import { CustomerHomeScreen } from './customer-home-screen';

const SCREENS_BY_ROLE = {
  customer: CustomerHomeScreen,
  sales: SalesHomeScreen,
  staff: QueueScreen,
};

/** The first tab. */
export function HomeScreen(): ReactElement {
  const RoleScreen = SCREENS_BY_ROLE[useProfile().role];

  return <RoleScreen />;
}
