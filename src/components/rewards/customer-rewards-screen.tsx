import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { refreshRewardData } from '@/api/rewards/queries';
import { SegmentedControl } from '@/ui/forms/segmented-control';
import { PageTitle } from '@/ui/layout/page-title';
import { PagedList } from '@/ui/layout/paged-list';
import { ScreenFrame } from '@/ui/layout/screen';

import { BalanceHero } from './balance-hero';
import { SECTION_NAMES, selectSection, useRewardsSections } from './use-rewards-sections';

export function CustomerRewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const params = useLocalSearchParams<{ section?: string }>();
  const pointsBalance = useProfile().points_balance;
  const sectionName = SECTION_NAMES.find((name) => name === params.section) ?? 'store';
  const { query, emptyState } = useRewardsSections(pointsBalance)[sectionName];

  function refreshAll(): void {
    void refreshRewardData(queryClient);
    query.refresh();
  }

  return (
    <ScreenFrame>
      <PagedList
        query={{ ...query, refresh: refreshAll }}
        renderItem={(cell) => cell.element}
        emptyState={emptyState}
        header={
          <>
            <PageTitle title={t('rewards.title')} />
            <BalanceHero pointsBalance={pointsBalance} />
            <SegmentedControl
              isProportional
              accessibilityLabel={t('rewards.title')}
              options={SECTION_NAMES.map((value) => ({
                value,
                label: t(`rewards.section.${value}`),
              }))}
              value={sectionName}
              onChange={selectSection}
            />
          </>
        }
      />
    </ScreenFrame>
  );
}
