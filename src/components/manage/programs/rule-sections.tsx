import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormLocalizedFields,
  FormMultiChips,
  FormNumberField,
} from '@/components/manage/parts/fields';
import { BUILDING_STANDARDS } from '@/core/building/standards';
import { FUELS } from '@/core/heat-pump/fuels';
import { PRODUCT_CATEGORIES } from '@/core/manage/product-form';
import { INCOME_TIERS, type ProgramFields, type ProgramValues } from '@/core/manage/program-form';
import { FormChips } from '@/ui/forms/form-fields';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/primitives/text';

type SectionProps = { control: Control<ProgramValues, unknown, ProgramFields> };

const COST_BASES = ['including_vat', 'excluding_vat'] as const;

const BATTERY_FIELDS = [
  { name: 'cap_per_kwh_pln', unit: 'zł/kWh' },
  { name: 'min_battery_kwh', unit: 'kWh' },
  { name: 'min_battery_kwh_per_kwp', unit: 'kWh/kWp' },
] as const;

export function AmountSection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('manage.programs.amount')}>
      <FormNumberField
        control={control}
        name="rule.percent"
        label={t('manage.programs.percent')}
        unit="%"
      />
      <FormNumberField
        control={control}
        name="rule.cap_pln"
        label={t('manage.programs.cap')}
        unit="zł"
      />
      <FormChips
        control={control}
        name="rule.cost_basis"
        label={t('manage.programs.costBasis')}
        options={COST_BASES.map((value) => ({ value, label: t(`manage.programs.${value}`) }))}
      />
      <FormMultiChips
        control={control}
        name="rule.eligible_categories"
        label={t('manage.programs.categories')}
        hint={t('manage.programs.categoriesHint')}
        options={PRODUCT_CATEGORIES.map((value) => ({
          value,
          label: t(`quotes.category.${value}`),
        }))}
      />
    </Section>
  );
}

export function EligibilitySection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('manage.programs.eligibility')}>
      <FormChips
        control={control}
        name="rule.income_tier"
        label={t('wizard.heatPump.income')}
        options={[
          { value: null, label: t('manage.programs.anyIncome') },
          ...INCOME_TIERS.map((value) => ({ value, label: t(`quotes.incomeTier.${value}`) })),
        ]}
      />
      <FormLocalizedFields
        control={control}
        names={['income_limit.pl', 'income_limit.en']}
        label={t('manage.programs.incomeLimit')}
        hint={t('manage.programs.incomeLimitHint')}
        multiline
      />
      <FormMultiChips
        control={control}
        name="rule.building_standards"
        label={t('wizard.buildingStandard')}
        hint={t('manage.programs.anyHint')}
        options={BUILDING_STANDARDS.map((value) => ({
          value,
          label: t(`quotes.standard.${value}.name`),
        }))}
      />
      <FormMultiChips
        control={control}
        name="rule.current_fuels"
        label={t('manage.programs.fuels')}
        hint={t('manage.programs.anyHint')}
        options={FUELS.map((value) => ({ value, label: t(`quotes.fuel.${value}.name`) }))}
      />
      <FormLocalizedFields
        control={control}
        names={['conditions.pl', 'conditions.en']}
        label={t('manage.programs.conditions')}
        hint={t('manage.programs.conditionsHint')}
        multiline
      />
    </Section>
  );
}

export function BatterySection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('quotes.category.battery')}>
      <Text color="textMuted">{t('manage.programs.batteryHint')}</Text>
      {BATTERY_FIELDS.map(({ name, unit }) => (
        <FormNumberField
          key={name}
          control={control}
          name={`rule.${name}`}
          label={t(`manage.programs.${name}`)}
          unit={unit}
          isRequired={false}
        />
      ))}
    </Section>
  );
}
