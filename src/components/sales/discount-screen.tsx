import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { QuoteGate } from '@/components/quotes/quote-gate';
import { RepricingBanner } from '@/components/quotes/repricing-banner';
import { listTotals } from '@/components/quotes/texts/totals';
import { CatalogGate } from '@/components/shared/catalog-gate';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { getDiscountPln, recalculateQuote } from '@/core/quotes/calculate-quote';
import { buildDiscountSchema, type DiscountFormValues } from '@/core/quotes/discount-form';
import type { QuoteContext } from '@/core/quotes/types';
import { useShowToast } from '@/ui/feedback/toast';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { SegmentedControl } from '@/ui/forms/segmented-control';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Card, Divider } from '@/ui/primitives/card';
import { ValueRow } from '@/ui/primitives/value-row';

import { DiscountField } from './discount-field';

export function DiscountScreen(): ReactElement {
  return (
    <QuoteGate>
      {(quote) => (
        <CatalogGate>{(context) => <DiscountForm quote={quote} context={context} />}</CatalogGate>
      )}
    </QuoteGate>
  );
}

type DiscountFormProps = { quote: OpenQuote; context: QuoteContext };

function DiscountForm({ quote, context }: DiscountFormProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatInputNumber, formatMoney } = localizer;
  const { updateQuote } = useQuoteEditor(quote);
  const showToast = useShowToast();

  const { snapshot } = quote;
  const savedDiscountPln = getDiscountPln(snapshot);
  const subtotalPln = recalculateQuote(snapshot, context, { discountPln: 0 }).gross_pln;
  const schema = buildDiscountSchema(subtotalPln);
  const defaultValues: DiscountFormValues = {
    unit: 'pln',
    value: savedDiscountPln > 0 ? formatInputNumber(savedDiscountPln) : '',
  };

  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const values = useWatch({ control: form.control });
  const discountPln = schema.safeParse(values).data?.discountPln ?? 0;
  const preview = recalculateQuote(snapshot, context, { discountPln });

  const formSubmit = useFormSubmit(form, async (changes) => {
    await updateQuote({ snapshot: recalculateQuote(snapshot, context, changes) });
    navigateBack();
    showToast({ message: t('result.updated') });
  });

  // An amount makes no sense as a percentage, so the value starts again.
  function changeUnit(unit: DiscountFormValues['unit']): void {
    if (unit !== values.unit) form.reset({ unit, value: '' }, { keepDefaultValues: true });
  }

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('result.equipment.discount')} />}
      footer={<SubmitButton label={t('sales.discount.apply')} formSubmit={formSubmit} />}
    >
      <RepricingBanner snapshot={snapshot} context={context} />
      <SegmentedControl
        value={values.unit ?? defaultValues.unit}
        onChange={changeUnit}
        accessibilityLabel={t('sales.discount.kind')}
        options={[
          { value: 'pln', label: t('sales.discount.amount') },
          { value: 'percent', label: t('sales.discount.percent') },
        ]}
      />
      <DiscountField
        control={form.control}
        isPercent={values.unit === 'percent'}
        subtotalPln={subtotalPln}
        onSubmit={formSubmit.submit}
      />
      <Card gap={10}>
        <ValueRow label={t('sales.discount.subtotal')} value={formatMoney(subtotalPln)} />
        <ValueRow label={t('result.equipment.discount')} value={formatMoney(-discountPln)} />
        <Divider />
        {listTotals(preview, localizer).map((total) => (
          <ValueRow key={total.label} {...total} />
        ))}
      </Card>
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
