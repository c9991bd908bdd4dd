import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { useProfile } from '@/api/profile/hooks';
import { refreshRewardData } from '@/api/rewards/queries';

import { CustomerRewardsScreen } from './customer-rewards-screen';
import { StaffRewardsScreen } from './staff-rewards-screen';

export function RewardsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const { role } = useProfile();

  // A tab stays mounted while other people change its data.
  useFocusEffect(useCallback(() => void refreshRewardData(queryClient), [queryClient]));

  return role === 'staff' ? <StaffRewardsScreen /> : <CustomerRewardsScreen />;
}
