import type { ReactElement } from 'react';

import type { PvStepProps } from '@/components/wizard/wizard-definition';
import { quoteCombinedHeatPump } from '@/core/pv/demand';
import { Banner } from '@/ui/feedback/banner';
import { FormChoiceCards, FormSwitch, FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { useLocalizer } from '@/ui/i18n/localizer';
import { PageTitle } from '@/ui/layout/page-title';
import { Card } from '@/ui/primitives/card';

export function ConsumptionStep({ form, values, inputs, context }: PvStepProps): ReactElement {
  const { t, formatQuantity } = useLocalizer();
  const heatPumpKwh = quoteCombinedHeatPump(values, context)?.details?.electricity_kwh;

  return (
    <>
      <PageTitle title={t('wizard.pv.consumptionTitle')} />
      {heatPumpKwh !== undefined && (
        <Banner
          icon="heat-pump-outline"
          message={t('wizard.pv.heatPumpAdded', { energy: formatQuantity(heatPumpKwh, 'kWh') })}
        />
      )}
      <FormChoiceCards
        control={form.control}
        name="consumption_source"
        label={t('wizard.pv.source')}
        options={[
          { value: 'annual_kwh', icon: 'meter-electric-outline', label: t('wizard.pv.sourceKwh') },
          { value: 'monthly_bill', icon: 'receipt-text-outline', label: t('wizard.pv.sourceBill') },
        ]}
      />
      {values.consumption_source === 'annual_kwh' ? (
        <FormTextField
          key="annual_kwh"
          control={form.control}
          name="annual_consumption_kwh"
          label={t('wizard.pv.annualConsumption')}
          hint={t('wizard.pv.annualConsumptionHint')}
          unit="kWh"
          isRequired
          returnKeyType="done"
          {...inputPresets.decimal}
        />
      ) : (
        <FormTextField
          key="monthly_bill"
          control={form.control}
          name="monthly_bill_pln"
          label={t('wizard.pv.monthlyBill')}
          hint={
            inputs
              ? t('wizard.pv.monthlyBillHint', {
                  energy: formatQuantity(inputs.annual_consumption_kwh, 'kWh'),
                })
              : undefined
          }
          unit="zł"
          isRequired
          returnKeyType="done"
          {...inputPresets.decimal}
        />
      )}
      <Card>
        <FormSwitch
          control={form.control}
          name="is_existing_house"
          label={t('wizard.pv.existingHouse')}
          description={t('wizard.pv.existingHouseHint')}
        />
      </Card>
    </>
  );
}
