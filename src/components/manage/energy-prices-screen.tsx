import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useCatalogActions, useCurrentCatalog } from '@/api/manage/catalog';
import type { EnergyPrices } from '@/core/catalog/types';
import { buildEnergyPricesSchema, toEnergyPriceValues } from '@/core/manage/settings-forms';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/primitives/text';

import { EditorScreen } from './parts/editor-screen';
import { FormNumberField } from './parts/fields';
import { RecordGate } from './parts/record-gate';

const SECTIONS: { name: 'electricity' | 'fuels'; keys: (keyof EnergyPrices)[] }[] = [
  {
    name: 'electricity',
    keys: [
      'g11_pln_per_kwh',
      'g11_energy_pln_per_kwh',
      'g12w_peak_pln_per_kwh',
      'g12w_off_peak_pln_per_kwh',
      'fixed_charge_pln_per_month',
      'export_pln_per_kwh',
    ],
  },
  {
    name: 'fuels',
    keys: [
      'coal_pln_per_t',
      'wood_pln_per_m3',
      'pellet_pln_per_t',
      'natural_gas_pln_per_kwh',
      'lpg_pln_per_l',
      'heating_oil_pln_per_l',
      'district_heat_pln_per_gj',
    ],
  },
];

export function CatalogEnergyPricesScreen(): ReactElement {
  return (
    <RecordGate query={useCurrentCatalog()}>
      {(catalog) => <EnergyPricesForm prices={catalog.energy_prices} />}
    </RecordGate>
  );
}

function EnergyPricesForm({ prices }: { prices: EnergyPrices }): ReactElement {
  const { t, formatInputNumber } = useLocalizer();
  const { saveEnergyPrices } = useCatalogActions();
  const form = useForm({
    resolver: zodResolver(buildEnergyPricesSchema(prices)),
    defaultValues: toEnergyPriceValues(prices, formatInputNumber),
    mode: 'onTouched',
  });

  return (
    <EditorScreen title={t('manage.energyPrices.title')} form={form} onSave={saveEnergyPrices}>
      <Text color="textMuted">{t('manage.energyPrices.explanation')}</Text>
      {SECTIONS.map(({ name, keys }) => (
        <Section key={name} title={t(`manage.energyPrices.${name}`)}>
          {keys.map((key) => (
            <FormNumberField
              key={key}
              control={form.control}
              name={key}
              label={t(`quotes.energyPrice.${key}.name`)}
              unit={t(`quotes.energyPrice.${key}.unit`)}
            />
          ))}
        </Section>
      ))}
    </EditorScreen>
  );
}
