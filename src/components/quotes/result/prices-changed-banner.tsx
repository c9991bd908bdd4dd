import type { ReactElement } from 'react';

import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { useQuoteContext } from '@/components/shared/use-quote-context';
import { useRunAction } from '@/components/shared/use-run-action';
import {
  getInvestmentTotals,
  haveTotalsChanged,
  recalculateQuote,
} from '@/core/quotes/calculate-quote';
import { Banner } from '@/ui/feedback/banner';
import { useLocalizer } from '@/ui/i18n/localizer';

/** Renders only when today's catalog gives other totals than the stored ones. */
export function PricesChangedBanner({ quote }: { quote: OpenQuote }): ReactElement | null {
  const { t, formatRoundedMoney } = useLocalizer();
  const context = useQuoteContext();
  const { updateQuote } = useQuoteEditor(quote);
  const runAction = useRunAction();

  const current = context && recalculateQuote(quote.snapshot, context);
  if (!current || !haveTotalsChanged(quote.snapshot, current)) return null;

  const netPln = getInvestmentTotals(current).net_pln;
  const costMessage =
    netPln === getInvestmentTotals(quote.snapshot).net_pln
      ? t('result.pricesChanged.sameCost')
      : t('result.pricesChanged.newCost', { amount: formatRoundedMoney(netPln) });
  const updateAction = {
    label: t('result.pricesChanged.update'),
    onPress: () => runAction(() => updateQuote({ snapshot: current }), t('result.updated')),
  };

  return (
    <Banner
      tone="warning"
      icon="update"
      title={t('result.pricesChanged.title')}
      message={current.individual_design_reason ? t('result.pricesChanged.unpriced') : costMessage}
      action={quote.isEditable ? updateAction : undefined}
    />
  );
}
