import type { ReactElement } from 'react';

import { useProfile } from '@/api/profile/hooks';

import { CustomerRewardsScreen } from './customer-rewards-screen';
import { StaffRewardsScreen } from './staff-rewards-screen';

export function RewardsScreen(): ReactElement {
  return useProfile().role === 'staff' ? <StaffRewardsScreen /> : <CustomerRewardsScreen />;
}
