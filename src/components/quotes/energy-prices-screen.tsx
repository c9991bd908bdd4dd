import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { CatalogGate } from '@/components/shared/catalog-gate';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import type { EnergyPriceOverrides } from '@/core/catalog/types';
import { recalculateQuote } from '@/core/quotes/calculate-quote';
import { listEnergyPriceKeys } from '@/core/quotes/energy-price-keys';
import type { QuoteContext } from '@/core/quotes/types';
import { buildOverridesSchema, toOverrideValues } from '@/core/wizard/energy-prices-form';
import { useShowToast } from '@/ui/feedback/toast';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/primitives/text';

import { QuoteGate } from './quote-gate';
import { RepricingBanner } from './repricing-banner';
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
  const showToast = useShowToast();

  const { snapshot } = quote;
  const catalogPrices = context.catalog.energy_prices;
  const priceKeys = listEnergyPriceKeys(snapshot);
  const form = useForm({
    resolver: zodResolver(buildOverridesSchema(priceKeys)),
    defaultValues: toOverrideValues(priceKeys, snapshot.energy_price_overrides, formatInputNumber),
    mode: 'onTouched',
  });

  async function applyPrices(energyPriceOverrides: EnergyPriceOverrides): Promise<void> {
    await updateQuote({ snapshot: recalculateQuote(snapshot, context, { energyPriceOverrides }) });
    navigateBack();
    showToast({ message: t('result.updated') });
  }

  const formSubmit = useFormSubmit(form, applyPrices);

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('result.energyPrices.title')} />}
      footer={<SubmitButton label={t('result.energyPrices.apply')} formSubmit={formSubmit} />}
    >
      <Text color="textMuted">{t('result.energyPrices.explanation')}</Text>
      <RepricingBanner snapshot={snapshot} context={context} />
      {priceKeys.map((key) => (
        <FormTextField
          key={key}
          control={form.control}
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
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
