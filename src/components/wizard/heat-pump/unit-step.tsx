import { useState, type ReactElement } from 'react';

import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { IndividualDesignStep } from '@/components/wizard/individual-design-step';
import { OptionCard, type OptionBadge } from '@/components/wizard/option-card';
import { setAnswer } from '@/components/wizard/set-answer';
import type { HeatPumpStepProps } from '@/components/wizard/wizard-definition';
import {
  listHeatPumpOptions,
  type HeatPumpBadge,
  type HeatPumpOption,
} from '@/core/heat-pump/options';
import { toWatts } from '@/core/units';
import { useLocalizer } from '@/ui/i18n/localizer';
import { PageTitle } from '@/ui/layout/page-title';
import { ChipGroup } from '@/ui/primitives/chip';
import { Column } from '@/ui/primitives/stack';
import type { Tone } from '@/ui/theme/tokens';

const BADGE_TONES: Record<HeatPumpBadge, Tone> = {
  best_match: 'success',
  lowest_price: 'warning',
  lowest_running_cost: 'success',
  quietest: 'info',
};

export function UnitStep({ form, snapshot, context }: HeatPumpStepProps): ReactElement {
  const { t, formatMoney, formatNumber, formatPower, formatQuantity } = useLocalizer();
  const [brandFilter, setBrandFilter] = useState<string | null>(null);

  if (!snapshot?.details) return <IndividualDesignStep snapshot={snapshot} />;

  const options = listHeatPumpOptions(snapshot.inputs, context);
  const brands = options.map(({ product }) => product.brand).sort();
  const listedOptions = options.filter(
    ({ product }) => brandFilter === null || product.brand === brandFilter,
  );

  // A brand has one unit on offer, and the price below must be that of a unit in view.
  function filterByBrand(brand: string | null): void {
    const option = options.find(({ product }) => product.brand === brand);

    setBrandFilter(brand);
    if (option) setAnswer(form, 'product_id', option.product.id);
  }

  function listBadges({ badges, isOversized }: HeatPumpOption): OptionBadge[] {
    const awards = badges.map((badge) => ({
      label: t(`wizard.badge.${badge}`),
      tone: BADGE_TONES[badge],
    }));

    return isOversized
      ? [...awards, { label: t('wizard.badge.oversized'), tone: 'danger' }]
      : awards;
  }

  return (
    <Column>
      <PageTitle
        title={t('wizard.heatPump.unitTitle')}
        subtitle={t('wizard.heatPump.unitSubtitle', { power: formatPower(snapshot.size_w) })}
      />
      <ChipGroup
        accessibilityLabel={t('wizard.brand')}
        options={[
          { value: null, label: t('wizard.allBrands') },
          ...brands.map((brand) => ({ value: brand, label: brand })),
        ]}
        value={brandFilter}
        onChange={filterByBrand}
      />
      <Column role="radiogroup" aria-label={t('wizard.heatPump.unitTitle')}>
        {listedOptions.map((option) => (
          <OptionCard
            key={option.product.id}
            picture={<QuoteTypePicture type="heat_pump" />}
            brand={option.product.brand}
            name={option.product.specs.series}
            badges={listBadges(option)}
            figures={[
              formatPower(toWatts(option.product.power_kw)),
              `SCOP\u00A0${formatNumber(option.scop, 1)}`,
              formatQuantity(option.product.specs.sound_power_dba, 'dB'),
            ]}
            price={formatMoney(option.product.price_pln)}
            isSelected={option.product.id === snapshot.inputs.product_id}
            onPress={() => setAnswer(form, 'product_id', option.product.id)}
          />
        ))}
      </Column>
    </Column>
  );
}
