import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMITTER_ICONS } from '@/components/quotes/quote-visuals';
import type { HeatPumpStepProps } from '@/components/wizard/wizard-definition';
import { isExistingHouse } from '@/core/building/standards';
import { FUELS, PROPERTIES_BY_FUEL } from '@/core/heat-pump/fuels';
import { FormChips, FormChoiceCards, FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { PageTitle } from '@/ui/layout/page-title';

export function FuelStep({ form, values }: HeatPumpStepProps): ReactElement {
  const { t } = useTranslation();
  const houseKind = isExistingHouse(values.building_standard) ? 'existingHouse' : 'newHouse';
  const fuel = values.current_fuel;

  return (
    <>
      <PageTitle title={t(`wizard.heatPump.${houseKind}.title`)} />
      <FormChips
        control={form.control}
        name="current_fuel"
        label={t(`wizard.heatPump.${houseKind}.fuel`)}
        isRequired
        options={FUELS.map((value) => ({ value, label: t(`quotes.fuel.${value}.name`) }))}
      />
      <FormChoiceCards
        control={form.control}
        name="emitter"
        label={t('wizard.heatPump.emitter')}
        isRequired
        options={(['radiators', 'underfloor'] as const).map((value) => ({
          value,
          icon: EMITTER_ICONS[value],
          label: t(`quotes.emitter.${value}`),
          description: t(`wizard.heatPump.waterTemperature.${value}`),
        }))}
      />
      {fuel && (
        <FormTextField
          control={form.control}
          name="annual_fuel_use"
          label={t('wizard.heatPump.fuelUse')}
          hint={t('wizard.heatPump.fuelUseHint')}
          unit={t(`quotes.tradeUnit.${PROPERTIES_BY_FUEL[fuel].tradeUnit}`)}
          returnKeyType="done"
          {...inputPresets.decimal}
        />
      )}
    </>
  );
}
