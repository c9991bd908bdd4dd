import type { ReactElement } from 'react';

import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { IndividualDesignStep } from '@/components/wizard/individual-design-step';
import { OptionCard } from '@/components/wizard/option-card';
import { setAnswer } from '@/components/wizard/set-answer';
import type { PvStepProps } from '@/components/wizard/wizard-definition';
import { listPanelOptions } from '@/core/pv/options';
import { useLocalizer } from '@/ui/i18n/localizer';
import { PageTitle } from '@/ui/layout/page-title';
import { Column } from '@/ui/primitives/stack';

export function PanelStep({ form, snapshot, context }: PvStepProps): ReactElement {
  const { t, formatPower, formatQuantity, formatRoundedMoney } = useLocalizer();

  if (!snapshot?.details) return <IndividualDesignStep snapshot={snapshot} />;

  const options = listPanelOptions(snapshot.inputs, context);

  return (
    <>
      <PageTitle title={t('wizard.pv.panelTitle')} subtitle={t('wizard.systemPriceHint')} />
      <Column role="radiogroup" aria-label={t('wizard.pv.panelTitle')}>
        {options.map(({ product, panelCount, installedPowerW, systemPricePln }, index) => (
          <OptionCard
            key={product.id}
            picture={<QuoteTypePicture type="pv" />}
            brand={product.brand}
            name={product.model}
            badges={index === 0 ? [{ label: t('wizard.badge.lowest_price'), tone: 'warning' }] : []}
            figures={[
              t('quotes.panelCount', { count: panelCount }),
              formatPower(installedPowerW, 'kWp'),
              formatQuantity(panelCount * product.specs.area_m2, 'm²'),
            ]}
            price={formatRoundedMoney(systemPricePln)}
            isSelected={product.id === snapshot.inputs.panel_id}
            onPress={() => setAnswer(form, 'panel_id', product.id)}
          />
        ))}
      </Column>
    </>
  );
}
