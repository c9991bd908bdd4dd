import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumberField } from '@/components/manage/parts/fields';
import type { ProductCategory } from '@/core/catalog/types';
import {
  LABOR_TASKS,
  POWER_UNITS,
  type ProductFields,
  type ProductValues,
  type SpecName,
  UFH_COMPONENTS,
} from '@/core/manage/product-form';
import { FormChoiceCards, FormSwitch, FormTextField } from '@/ui/forms/form-fields';
import { Section } from '@/ui/layout/section';
import { Card } from '@/ui/primitives/card';
import { Grid } from '@/ui/primitives/grid';

type SpecProps = { control: Control<ProductValues, unknown, ProductFields> };

const NUMBER_SPECS: Partial<Record<ProductCategory, { name: SpecName; unit?: string }[]>> = {
  heat_pump: [
    { name: 'power_w55_kw', unit: 'kW' },
    { name: 'sound_power_dba', unit: 'dB' },
  ],
  panel: [{ name: 'area_m2', unit: 'm²' }],
  battery: [{ name: 'capacity_kwh', unit: 'kWh' }],
  ac_indoor: [{ name: 'seer' }],
  ac_outdoor: [{ name: 'port_count' }],
  radiator: [
    { name: 'height_mm', unit: 'mm' },
    { name: 'length_mm', unit: 'mm' },
  ],
  tank: [{ name: 'volume_l', unit: 'l' }],
};

const RATINGS = ['scop', 'cop_minus7', 'cop_plus2', 'cop_plus7', 'cop_plus12'] as const;
const WATER_TEMPERATURES = ['w35', 'w55'] as const;

export function SpecFields({
  control,
  category,
}: SpecProps & { category: ProductCategory }): ReactElement {
  const { t } = useTranslation();
  const powerUnit = POWER_UNITS[category];
  const hasRatingPoint = category === 'heat_pump' || category === 'radiator';

  return (
    <>
      {powerUnit && (
        <FormNumberField
          control={control}
          name="power_kw"
          label={t('manage.products.fields.power_kw')}
          hint={hasRatingPoint ? t(`manage.products.powerHint.${category}`) : undefined}
          unit={powerUnit}
        />
      )}
      {NUMBER_SPECS[category]?.map(({ name, unit }) => (
        <FormNumberField
          key={name}
          control={control}
          name={`specs.${name}`}
          label={t(`manage.products.fields.${name}`)}
          unit={unit}
        />
      ))}
      {category === 'heat_pump' && <HeatPumpFields control={control} />}
      {category === 'ufh' && <UnderfloorFields control={control} />}
      {category === 'inverter' && (
        <Card>
          <FormSwitch
            control={control}
            name="specs.is_hybrid"
            label={t('manage.products.fields.is_hybrid')}
            description={t('manage.products.hybridHint')}
          />
        </Card>
      )}
      {category === 'labor' && (
        <FormChoiceCards
          control={control}
          name="specs.task"
          label={t('manage.products.fields.task')}
          layout="list"
          options={LABOR_TASKS.map((value) => ({
            value,
            label: t(`quotes.laborTask.${value}`),
            description: t(`manage.products.pricedPer.${value}`),
          }))}
        />
      )}
    </>
  );
}

function HeatPumpFields({ control }: SpecProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {(['series', 'refrigerant'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={`specs.${name}`}
          label={t(`manage.products.fields.${name}`)}
          autoCorrect={false}
          isRequired
        />
      ))}
      <Section title={t('manage.products.efficiency')}>
        <Grid>
          {RATINGS.flatMap((rating) =>
            WATER_TEMPERATURES.map((water) => (
              <FormNumberField
                key={`${rating}_${water}`}
                control={control}
                name={`specs.${rating}_${water}`}
                label={t(`manage.products.fields.${rating}_${water}`)}
              />
            )),
          )}
        </Grid>
      </Section>
    </>
  );
}

function UnderfloorFields({ control }: SpecProps): ReactElement {
  const { t } = useTranslation();
  const component = useWatch({ control, name: 'specs.component' });

  return (
    <>
      <FormChoiceCards
        control={control}
        name="specs.component"
        label={t('manage.products.fields.component')}
        layout="list"
        options={UFH_COMPONENTS.map((value) => ({
          value,
          label: t(`quotes.ufhComponent.${value}`),
          description: t(`manage.products.pricedPer.${value}`),
        }))}
      />
      {component === 'manifold' && (
        <FormNumberField
          control={control}
          name="specs.loop_count"
          label={t('manage.products.fields.loop_count')}
        />
      )}
    </>
  );
}
