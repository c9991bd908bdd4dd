import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRedemptions, useReward } from '@/api/rewards/hooks';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';

import { RedeemForm } from './redeem-form';

export function RedeemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: reward, isFetching, error, refetch } = useReward(id);
  const redemptions = useRedemptions();

  if (!reward) return <PlaceholderScreen isLoading={isFetching} error={error} onRetry={refetch} />;

  return <RedeemForm reward={reward} lastAddress={redemptions.items[0]?.address ?? ''} />;
}
