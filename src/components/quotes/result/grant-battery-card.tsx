import type { ReactElement } from 'react';

import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { BatteryPicture } from '@/components/quotes/quote-visuals';
import { useQuoteContext } from '@/components/shared/use-quote-context';
import { useRunAction } from '@/components/shared/use-run-action';
import { recalculateQuote } from '@/core/quotes/calculate-quote';
import type { GrantBattery, QuoteContext } from '@/core/quotes/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Text } from '@/ui/primitives/text';

type GrantBatteryCardProps = { quote: OpenQuote; offer: GrantBattery };

/** Offers the smallest battery that qualifies for a grant. */
export function GrantBatteryCard({ quote, offer }: GrantBatteryCardProps): ReactElement | null {
  const { t, formatRoundedMoney } = useLocalizer();
  const context = useQuoteContext();
  const { updateQuote } = useQuoteEditor(quote);
  const runAction = useRunAction();

  const { snapshot } = quote;
  if (snapshot.type !== 'pv' || snapshot.inputs.battery_id === offer.product.id) return null;

  const inputs = { ...snapshot.inputs, has_storage: true, battery_id: offer.product.id };
  const snapshotWithBattery = { ...snapshot, inputs };

  function chooseBattery(currentContext: QuoteContext): Promise<void> {
    const updatedSnapshot = recalculateQuote(snapshotWithBattery, currentContext);

    return runAction(() => updateQuote({ snapshot: updatedSnapshot }), t('result.updated'));
  }

  return (
    <Card>
      <ListRow
        leading={<BatteryPicture />}
        title={t('result.grantBattery.title')}
        subtitle={`${offer.product.brand} ${offer.product.model}`}
      />
      <Text color="textMuted">
        {t('result.grantBattery.terms', {
          program: offer.program_name,
          subsidy: formatRoundedMoney(offer.subsidy_pln),
          price: formatRoundedMoney(offer.price_after_subsidy_pln),
        })}
      </Text>
      {quote.isEditable && context && (
        <Button
          label={t('result.grantBattery.choose')}
          variant="secondary"
          size="small"
          onPress={() => chooseBattery(context)}
        />
      )}
    </Card>
  );
}
