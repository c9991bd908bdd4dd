import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { useDeleteQuote } from '@/api/quotes/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { DeleteRow } from '@/components/shared/delete-row';
import { getDiscountPln } from '@/core/quotes/calculate-quote';
import { listEnergyPriceKeys } from '@/core/quotes/energy-price-keys';
import { navigateBack } from '@/ui/layout/navigation-header';
import { ListCard } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';

/** The ways in which its owner can change a quote. */
export function QuoteActions({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const isSalesperson = useProfile().role === 'sales';
  const deleteQuote = useDeleteQuote();

  const { id, snapshot, saved } = quote;
  const hasEnergyPrices = snapshot.details !== null && listEnergyPriceKeys(snapshot).length > 0;

  return (
    <ListCard>
      {isSalesperson && !snapshot.individual_design_reason && (
        <ListRow
          leading={<Icon name="sale-outline" />}
          title={t(getDiscountPln(snapshot) > 0 ? 'sales.discount.change' : 'sales.discount.add')}
          onPress={() => router.navigate(`/quotes/${id}/discount`)}
        />
      )}
      {isSalesperson && quote.lead_id && (
        <ListRow
          leading={<Icon name="account-switch-outline" />}
          title={t('sales.assign.change')}
          onPress={() => router.navigate(`/quotes/${id}/assign`)}
        />
      )}
      <ListRow
        leading={<Icon name="pencil-outline" />}
        title={t('result.editAnswers')}
        onPress={saved ? () => router.navigate(`/quotes/${id}/edit`) : navigateBack}
      />
      {hasEnergyPrices && (
        <ListRow
          leading={<Icon name="lightning-bolt-outline" />}
          title={t('result.energyPrices.open')}
          onPress={() => router.navigate(`/quotes/${id}/energy-prices`)}
        />
      )}
      {saved && <DeleteRow collection="quotes" onDelete={() => deleteQuote(id)} />}
    </ListCard>
  );
}
