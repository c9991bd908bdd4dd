import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BUILDING_STANDARDS } from '@/core/building/standards';
import { HOT_WATER_USER_COUNT } from '@/core/limits';
import type { BuildingStandard } from '@/core/quotes/types';
import { ChoiceCards } from '@/ui/forms/choice-cards';
import { Field } from '@/ui/forms/field';
import { Stepper } from '@/ui/forms/stepper';
import type { IconName } from '@/ui/primitives/icon';

const STANDARD_ICONS: Record<BuildingStandard, IconName> = {
  passive: 'leaf',
  new_build: 'home-modern',
  modernised: 'home-thermometer-outline',
  old: 'home-outline',
};

type BuildingFieldsProps = {
  standard: BuildingStandard;
  hotWaterUserCount: number;
  onStandardChange: (standard: BuildingStandard) => void;
  onHotWaterUserCountChange: (userCount: number) => void;
};

/** The questions that the heat pump and heating calculators share. */
export function BuildingFields({
  standard,
  hotWaterUserCount,
  onStandardChange,
  onHotWaterUserCountChange,
}: BuildingFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Field label={t('wizard.buildingStandard')} isRequired>
        <ChoiceCards
          accessibilityLabel={t('wizard.buildingStandard')}
          options={BUILDING_STANDARDS.map((value) => ({
            value,
            icon: STANDARD_ICONS[value],
            label: t(`quotes.standard.${value}.name`),
            description: t(`quotes.standard.${value}.description`),
          }))}
          value={standard}
          onChange={onStandardChange}
        />
      </Field>
      <Stepper
        label={t('wizard.hotWaterUsers')}
        {...HOT_WATER_USER_COUNT}
        value={hotWaterUserCount}
        onChange={onHotWaterUserCountChange}
      />
    </>
  );
}
