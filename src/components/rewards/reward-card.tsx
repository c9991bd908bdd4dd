import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { Reward } from '@/api/rewards/queries';
import { findRedeemBlocker, type RedeemBlocker } from '@/core/rewards/points';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Button } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

import { RewardPicture } from './reward-picture';

const LOW_STOCK_COUNT = 3;

export function describeBlocker(t: TFunction, blocker: RedeemBlocker): string {
  return blocker.reason === 'out_of_stock'
    ? t('rewards.store.outOfStock')
    : t('rewards.store.missing', { count: blocker.missingPoints });
}

type RewardCardProps = { reward: Reward; pointsBalance: number };

export function RewardCard({ reward, pointsBalance }: RewardCardProps): ReactElement {
  const { t, language } = useLocalizer();
  const styles = useStyles();
  const name = reward.name[language];
  const blocker = findRedeemBlocker(reward, pointsBalance);
  const label = blocker ? describeBlocker(t, blocker) : t('rewards.store.redeem');

  function openReward(): void {
    router.navigate(`/redeem/${reward.id}`);
  }

  return (
    <Column gap={8} justify="space-between" style={styles.card}>
      <Touchable onPress={openReward}>
        <RewardPicture rewardId={reward.id} imageKey={reward.image_key} height={104} />
        <Column gap={0} style={styles.texts}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption">{t('rewards.points', { count: reward.points_cost })}</Text>
          {reward.stock > 0 && (
            <Text
              variant="caption"
              color={reward.stock <= LOW_STOCK_COUNT ? 'warning' : 'textMuted'}
            >
              {t('rewards.store.stock', { count: reward.stock })}
            </Text>
          )}
        </Column>
      </Touchable>
      <Button
        label={label}
        accessibilityLabel={`${label}: ${name}`}
        size={blocker ? 'compact' : 'small'}
        disabled={blocker !== null}
        onPress={openReward}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexGrow: 1, padding: 8, borderRadius: radii.card, backgroundColor: colors.surface },
  texts: { paddingTop: 8, paddingHorizontal: 6 },
}));
