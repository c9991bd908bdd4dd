import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { PagedList } from '@/api/paged-list';
import { useReferrals } from '@/api/referrals/hooks';
import { usePointsHistory, useRedemptions, useRewards } from '@/api/rewards/hooks';
import type { Reward } from '@/api/rewards/queries';
import { openReferralForm } from '@/components/referrals/refer-screen';
import { ReferralCard } from '@/components/referrals/referral-card';
import { REFERRAL_POINTS } from '@/core/rewards/points';
import { EmptyState } from '@/ui/feedback/empty-state';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { giftSvg } from '@/ui/illustrations/svg/gift';
import { neighboursSvg } from '@/ui/illustrations/svg/neighbours';
import { parcelSvg } from '@/ui/illustrations/svg/parcel';
import { subsidySvg } from '@/ui/illustrations/svg/subsidy';
import { Card } from '@/ui/primitives/card';
import { Grid } from '@/ui/primitives/grid';

import { PointsEntryCard } from './points-entry-card';
import { RedemptionRow } from './redemption-row';
import { RewardCard } from './reward-card';

export const SECTION_NAMES = ['store', 'referrals', 'orders', 'history'] as const;

const STORE_COLUMN_COUNT = 2;

type SectionName = (typeof SECTION_NAMES)[number];
type Cell = { id: string; element: ReactElement };
type Section = { query: PagedList<Cell>; emptyState: ReactElement };

export function selectSection(section: SectionName): void {
  router.setParams({ section });
}

function renderRows<Row extends { id: string }>(
  list: PagedList<Row>,
  renderRow: (row: Row) => ReactElement,
): PagedList<Cell> {
  return { ...list, items: list.items.map((row) => ({ id: row.id, element: renderRow(row) })) };
}

// FlashList keeps stale row heights when its column count changes, so a cell holds a grid row.
function renderStoreRows(rewards: Reward[], pointsBalance: number): Cell[] {
  return rewards.flatMap(({ id }, index) => {
    if (index % STORE_COLUMN_COUNT !== 0) return [];

    const cards = rewards
      .slice(index, index + STORE_COLUMN_COUNT)
      .map((reward) => (
        <RewardCard key={reward.id} reward={reward} pointsBalance={pointsBalance} />
      ));
    return { id, element: <Grid columnCount={STORE_COLUMN_COUNT}>{cards}</Grid> };
  });
}

/** The four lists in one shape, so that one list view shows them under a header that stays put. */
export function useRewardsSections(pointsBalance: number): Record<SectionName, Section> {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rewards = useRewards();
  const referrals = useReferrals();
  const redemptions = useRedemptions();
  const pointsEntries = usePointsHistory();
  const referAction = { label: t('referrals.refer'), onPress: openReferralForm };

  function renderEmptyState(
    name: SectionName | 'offline',
    svg: string,
    action: typeof referAction,
  ): ReactElement {
    return (
      <EmptyState
        isCompact
        picture={<IllustrationTile svg={svg} color="pvTint" size="medium" />}
        title={t(`rewards.empty.${name}.title`)}
        message={t(`rewards.empty.${name}.message`, { points: REFERRAL_POINTS })}
        action={action}
      />
    );
  }

  const store: Section = {
    query: { ...rewards, items: renderStoreRows(rewards.items, pointsBalance) },
    emptyState: renderEmptyState('store', giftSvg, referAction),
  };
  const offlineStore: Section = {
    query: { ...rewards, items: [], isLoading: false, error: null },
    emptyState: renderEmptyState('offline', giftSvg, {
      label: t('common.retry'),
      onPress: rewards.refresh,
    }),
  };

  return {
    store: isOnline ? store : offlineStore,
    referrals: {
      query: renderRows(referrals, (referral) => <ReferralCard referral={referral} />),
      emptyState: renderEmptyState('referrals', neighboursSvg, referAction),
    },
    orders: {
      query: renderRows(redemptions, (redemption) => (
        <Card onPress={() => router.navigate(`/orders/${redemption.id}`)}>
          <RedemptionRow redemption={redemption} />
        </Card>
      )),
      emptyState: renderEmptyState('orders', parcelSvg, {
        label: t('rewards.empty.orders.action'),
        onPress: () => selectSection('store'),
      }),
    },
    history: {
      query: renderRows(pointsEntries, (entry) => <PointsEntryCard entry={entry} />),
      emptyState: renderEmptyState('history', subsidySvg, referAction),
    },
  };
}
