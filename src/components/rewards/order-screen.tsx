import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRedemption } from '@/api/rewards/hooks';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';
import { EmptyState } from '@/ui/feedback/empty-state';
import { useLocalizer } from '@/ui/i18n/localizer';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { parcelSvg } from '@/ui/illustrations/svg/parcel';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { ListCard } from '@/ui/primitives/card';
import type { ColorName } from '@/ui/theme/tokens';

import { DeliveryDetails } from './delivery-details';
import { RedemptionActions } from './redemption-actions';
import { RedemptionRow } from './redemption-row';

const TINTS = {
  pending: 'warningTint',
  shipped: 'successTint',
  cancelled: 'surfaceMuted',
} satisfies Record<string, ColorName>;

export function OrderScreen(): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: redemption, isFetching, error, refetch } = useRedemption(id);

  if (!redemption) {
    return <PlaceholderScreen isLoading={isFetching} error={error} onRetry={refetch} />;
  }

  const { status, settled_at, created_at } = redemption;

  return (
    <Screen header={<NavigationHeader title={t('rewards.order.title')} />} onRefresh={refetch}>
      <EmptyState
        isCompact
        picture={<IllustrationTile svg={parcelSvg} color={TINTS[status]} size="medium" />}
        title={t(`rewards.order.headline.${status}`)}
        message={t(`rewards.order.explanation.${status}`, {
          date: formatDate(settled_at ?? created_at),
        })}
      />
      <ListCard>
        <RedemptionRow redemption={redemption} />
        <DeliveryDetails redemption={redemption} />
      </ListCard>
      {status === 'pending' && <RedemptionActions redemption={redemption} />}
    </Screen>
  );
}
