import type { ReactElement } from 'react';

import { useProfile } from '@/api/profile/hooks';
import { SalesHomeScreen } from '@/components/sales/sales-home-screen';

import { CustomerHomeScreen } from './customer-home-screen';

/** The first tab. */
export function HomeScreen(): ReactElement {
  return useProfile().role === 'sales' ? <SalesHomeScreen /> : <CustomerHomeScreen />;
}
