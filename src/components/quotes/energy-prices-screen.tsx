import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { CatalogGate } from '@/components/shared/catalog-gate';
import { useRunAction } from '@/components/shared/use-run-action';
import type { EnergyPriceOverrides } from '@/core/catalog/types';
import { haveTotalsChanged, recalculateQuote } from '@/core/quotes/calculate-quote';
import { listEnergyPriceKeys } from '@/core/quotes/energy-price-keys';
import type { QuoteContext } from '@/core/quotes/types';
import { buildOverridesSchema, toOverrideValues } from '@/core/wizard/energy-prices-form';
import { Banner } from '@/ui/feedback/banner';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { Text } from '@/ui/primitives/text';

import { QuoteGate } from './quote-gate';
import { formatEnergyPrice } from './texts/assumptions';

export function EnergyPricesScreen(): ReactElement {
  return (
    <QuoteGate>
      {(quote) => (
        <CatalogGate>
          {(context) => <EnergyPricesForm quote={quote} context={context} />}
        </CatalogGate>
      )}
    </QuoteGate>
  );
}

type EnergyPricesFormProps = { quote: OpenQuote; context: QuoteContext };

function EnergyPricesForm({ quote, context }: EnergyPricesFormProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatInputNumber } = localizer;
  const { updateQuote } = useQuoteEditor(quote);
  const runAction = useRunAction();

  const { snapshot } = quote;
  const catalogPrices = context.catalog.energy_prices;
  const priceKeys = listEnergyPriceKeys(snapshot);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildOverridesSchema(priceKeys)),
    defaultValues: toOverrideValues(priceKeys, snapshot.energy_price_overrides, formatInputNumber),
    mode: 'onTouched',
  });

  async function applyPrices(energyPriceOverrides: EnergyPriceOverrides): Promise<void> {
    await updateQuote({ snapshot: recalculateQuote(snapshot, context, { energyPriceOverrides }) });
    navigateBack();
  }

  const submit = handleSubmit((overrides) =>
    runAction(() => applyPrices(overrides), t('result.updated')),
  );

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('result.energyPrices.title')} />}
      footer={<Button label={t('result.energyPrices.apply')} onPress={submit} />}
    >
      <Text color="textMuted">{t('result.energyPrices.explanation')}</Text>
      {haveTotalsChanged(snapshot, recalculateQuote(snapshot, context)) && (
        <Banner tone="warning" icon="update" message={t('result.pricesChanged.alsoUpdated')} />
      )}
      {priceKeys.map((key) => (
        <FormTextField
          key={key}
          control={control}
          name={key}
          label={t(`quotes.energyPrice.${key}.name`)}
          unit={t(`quotes.energyPrice.${key}.unit`)}
          hint={t('result.energyPrices.catalogPrice', {
            price: formatEnergyPrice(key, catalogPrices[key], localizer),
          })}
          returnKeyType="done"
          {...inputPresets.decimal}
        />
      ))}
      <FormLeaveGuard control={control} />
    </Screen>
  );
}
