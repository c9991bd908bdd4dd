import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStaffRedemptions } from '@/api/rewards/hooks';
import type { RedemptionStatus } from '@/api/rewards/queries';
import { EmptyState } from '@/ui/feedback/empty-state';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { parcelSvg } from '@/ui/illustrations/svg/parcel';
import { PagedList } from '@/ui/layout/paged-list';
import { Card, Divider } from '@/ui/primitives/card';
import { ChipGroup } from '@/ui/primitives/chip';

import { DeliveryDetails } from './delivery-details';
import { RedemptionActions } from './redemption-actions';
import { RedemptionRow } from './redemption-row';

const STATUSES: RedemptionStatus[] = ['pending', 'shipped', 'cancelled'];

export function StaffRedemptionList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<RedemptionStatus>('pending');
  const redemptions = useStaffRedemptions(filter);

  return (
    <PagedList
      query={redemptions}
      header={
        <>
          {header}
          <ChipGroup
            accessibilityLabel={t('rewards.staff.statusFilter')}
            options={STATUSES.map((value) => ({
              value,
              label: t(`rewards.staff.filter.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      renderItem={(redemption) => (
        <Card key={redemption.id}>
          <RedemptionRow redemption={redemption} />
          <Divider />
          <DeliveryDetails redemption={redemption} canCall />
          {redemption.status === 'pending' && <RedemptionActions redemption={redemption} canShip />}
        </Card>
      )}
      emptyState={
        <EmptyState
          picture={<IllustrationTile svg={parcelSvg} color="pvTint" size="large" />}
          title={t('rewards.staff.emptyTitle')}
          message={t(`rewards.staff.emptyMessage.${filter}`)}
          action={{ label: t('rewards.refresh'), onPress: redemptions.refresh }}
        />
      }
    />
  );
}
