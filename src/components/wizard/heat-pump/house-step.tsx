import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingFields } from '@/components/wizard/building-fields';
import { setAnswer } from '@/components/wizard/set-answer';
import type { HeatPumpStepProps } from '@/components/wizard/wizard-definition';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { PageTitle } from '@/ui/layout/page-title';

export function HouseStep({ form, values }: HeatPumpStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <PageTitle title={t('wizard.houseTitle')} />
      <FormTextField
        control={form.control}
        name="heated_area_m2"
        label={t('wizard.heatPump.area')}
        unit="m²"
        isRequired
        returnKeyType="done"
        {...inputPresets.decimal}
      />
      <BuildingFields
        standard={values.building_standard}
        hotWaterUserCount={values.hot_water_user_count}
        onStandardChange={(standard) => setAnswer(form, 'building_standard', standard)}
        onHotWaterUserCountChange={(count) => setAnswer(form, 'hot_water_user_count', count)}
      />
    </>
  );
}
