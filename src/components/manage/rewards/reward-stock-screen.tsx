import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStaffRewards } from '@/api/manage/rewards';
import type { Reward } from '@/api/rewards/queries';
import { ListScreen } from '@/components/manage/parts/list-screen';
import { RecordCard } from '@/components/manage/parts/record-card';
import { RewardPicture } from '@/components/rewards/reward-picture';
import { useLocalizer } from '@/ui/i18n/localizer';

export function RewardStockScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ListScreen
      title={t('manage.rewards.title')}
      query={useStaffRewards()}
      renderItem={(reward) => <RewardStockCard reward={reward} />}
      empty={{
        icon: 'gift-outline',
        title: t('manage.rewards.emptyTitle'),
        message: t('manage.rewards.emptyMessage'),
      }}
      addAction={{
        label: t('manage.rewards.add'),
        onPress: () => router.navigate('/manage/rewards/new'),
      }}
    />
  );
}

function RewardStockCard({ reward }: { reward: Reward }): ReactElement {
  const { t, language, formatNumber } = useLocalizer();
  const soldOutBadge =
    reward.stock === 0
      ? ({ label: t('manage.rewards.soldOut'), tone: 'warning' } as const)
      : undefined;

  return (
    <RecordCard
      picture={
        <RewardPicture rewardId={reward.id} imageKey={reward.image_key} width={64} height={64} />
      }
      title={reward.name[language]}
      caption={t('manage.rewards.inStock', { stock: formatNumber(reward.stock) })}
      figure={t('manage.rewards.points', { points: formatNumber(reward.points_cost) })}
      badge={reward.active ? soldOutBadge : { label: t('manage.rewards.hidden') }}
      onPress={() => router.navigate(`/manage/rewards/${reward.id}`)}
    />
  );
}
