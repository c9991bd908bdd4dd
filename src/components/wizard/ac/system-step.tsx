import type { ReactElement } from 'react';

import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { IndividualDesignStep } from '@/components/wizard/individual-design-step';
import { OptionCard } from '@/components/wizard/option-card';
import { setAnswer } from '@/components/wizard/set-answer';
import type { AcStepProps } from '@/components/wizard/wizard-definition';
import { listAcBrandOptions } from '@/core/ac/options';
import { toWatts } from '@/core/units';
import { useLocalizer } from '@/ui/i18n/localizer';
import { PageTitle } from '@/ui/layout/page-title';
import { Column } from '@/ui/primitives/stack';

export function SystemStep({ form, snapshot, context }: AcStepProps): ReactElement {
  const { t, formatPower, formatRoundedMoney } = useLocalizer();

  if (!snapshot?.details) return <IndividualDesignStep snapshot={snapshot} />;

  const options = listAcBrandOptions(snapshot.inputs, context);

  return (
    <>
      <PageTitle title={t('wizard.ac.systemTitle')} subtitle={t('wizard.systemPriceHint')} />
      <Column role="radiogroup" aria-label={t('wizard.ac.systemTitle')}>
        {options.map(({ brand, system, outdoorUnit, seasonCostPln, systemPricePln }, index) => (
          <OptionCard
            key={brand}
            picture={<QuoteTypePicture type="ac" />}
            brand={brand}
            name={`${t(`quotes.acSystem.${system}`)} ${outdoorUnit.model}`}
            badges={index === 0 ? [{ label: t('wizard.badge.lowest_price'), tone: 'warning' }] : []}
            figures={[
              formatPower(toWatts(outdoorUnit.power_kw)),
              t('wizard.ac.seasonCost', { cost: formatRoundedMoney(seasonCostPln) }),
            ]}
            price={formatRoundedMoney(systemPricePln)}
            isSelected={brand === snapshot.inputs.brand}
            onPress={() => setAnswer(form, 'brand', brand)}
          />
        ))}
      </Column>
    </>
  );
}
