import type { ReactElement } from 'react';

import { setAnswer } from '@/components/wizard/set-answer';
import type { HeatPumpStepProps } from '@/components/wizard/wizard-definition';
import type { IncomeTier } from '@/core/quotes/types';
import { listIncomeTiers } from '@/core/subsidies/income-tiers';
import type { Choice } from '@/ui/forms/choice-cards';
import { FormChips, FormChoiceCards } from '@/ui/forms/form-fields';
import { useLocalizer } from '@/ui/i18n/localizer';
import { PageTitle } from '@/ui/layout/page-title';

import { ClimateZoneField } from './climate-zone-field';

export function HouseholdStep({ form, values, context }: HeatPumpStepProps): ReactElement {
  const { t, language } = useLocalizer();

  const tiers = listIncomeTiers(context.catalog, context.today, values.building_standard);
  const tierOptions: Choice<IncomeTier>[] = [
    ...tiers.map(({ tier, incomeLimit }) => ({
      value: tier,
      label: t(`quotes.incomeTier.${tier}`),
      description: incomeLimit?.[language],
    })),
    { value: 'above_limits', label: t('quotes.incomeTier.above_limits') },
  ];

  return (
    <>
      <PageTitle title={t('wizard.heatPump.householdTitle')} />
      <ClimateZoneField
        value={values.climate_zone}
        onChange={(zone) => setAnswer(form, 'climate_zone', zone)}
      />
      <FormChips
        control={form.control}
        name="tariff"
        label={t('wizard.heatPump.tariff')}
        isRequired
        options={(['g11', 'g12w'] as const).map((value) => ({
          value,
          label: t(`quotes.tariff.${value}`),
        }))}
      />
      {tiers.length > 0 && (
        <FormChoiceCards
          control={form.control}
          name="income_tier"
          label={t('wizard.heatPump.income')}
          hint={t('wizard.heatPump.incomeHint')}
          isRequired
          layout="list"
          options={tierOptions}
        />
      )}
    </>
  );
}
