import type { ReactElement } from 'react';

import { BuildingFields } from '@/components/wizard/building-fields';
import { setAnswer } from '@/components/wizard/set-answer';
import type { HeatingStepProps } from '@/components/wizard/wizard-definition';
import { WATER_TEMPERATURES_C } from '@/core/wizard/heating-form';
import { FormChips } from '@/ui/forms/form-fields';
import { useLocalizer } from '@/ui/i18n/localizer';
import { PageTitle } from '@/ui/layout/page-title';

export function BuildingStep({ form, values }: HeatingStepProps): ReactElement {
  const { t, formatQuantity } = useLocalizer();

  return (
    <>
      <PageTitle title={t('wizard.houseTitle')} />
      <BuildingFields
        standard={values.building_standard}
        hotWaterUserCount={values.hot_water_user_count}
        onStandardChange={(standard) => setAnswer(form, 'building_standard', standard)}
        onHotWaterUserCountChange={(count) => setAnswer(form, 'hot_water_user_count', count)}
      />
      <FormChips
        control={form.control}
        name="water_temperature_c"
        label={t('wizard.heating.waterTemperature')}
        hint={t(`wizard.heating.waterTemperatureHint.${values.water_temperature_c}`)}
        isRequired
        options={WATER_TEMPERATURES_C.map((value) => ({
          value,
          label: formatQuantity(value, '°C'),
        }))}
      />
    </>
  );
}
