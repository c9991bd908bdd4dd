import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { useDeleteQuote } from '@/api/quotes/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { useRunAction } from '@/components/shared/use-run-action';
import { getDiscountPln } from '@/core/quotes/calculate-quote';
import { listEnergyPriceKeys } from '@/core/quotes/energy-price-keys';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { navigateBack } from '@/ui/layout/navigation-header';
import { ListCard } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';

/** The ways in which its owner can change a quote. */
export function QuoteActions({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const isSalesperson = useProfile().role === 'sales';
  const deleteQuote = useDeleteQuote();
  const runAction = useRunAction();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const { id, snapshot, saved } = quote;
  const hasEnergyPrices = snapshot.details !== null && listEnergyPriceKeys(snapshot).length > 0;

  async function deleteAndLeave(): Promise<void> {
    setIsConfirmingDelete(false);
    navigateBack();
    await deleteQuote(id);
  }

  return (
    <>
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
        {saved && (
          <ListRow
            leading={<Icon name="trash-can-outline" color="danger" />}
            title={t('quotes.delete.action')}
            titleColor="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title={t('quotes.delete.title')}
        message={t('quotes.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => runAction(deleteAndLeave, t('quotes.delete.done'))}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
