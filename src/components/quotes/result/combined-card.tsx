import type { ReactElement } from 'react';

import { describeCombinedInvestment } from '@/components/quotes/texts/totals';
import type { CombinedInvestment, QuoteSnapshot } from '@/core/quotes/types';
import { ShareBar } from '@/ui/charts/share-bar';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card, Divider } from '@/ui/primitives/card';
import { Text } from '@/ui/primitives/text';
import { ValueRow } from '@/ui/primitives/value-row';

type CombinedCardProps = { pv: QuoteSnapshot; combined: CombinedInvestment };

/** The heat pump and the PV installation as one investment, after subsidies. */
export function CombinedCard({ pv, combined }: CombinedCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { parts, totals } = describeCombinedInvestment(pv, combined, localizer);

  return (
    <Card gap={10}>
      <Text role="heading" variant="heading">
        {t('result.combined.title')}
      </Text>
      <ShareBar
        parts={[
          { value: combined.heat_pump_net_pln, color: 'heatPump' },
          { value: pv.net_pln, color: 'pv' },
        ]}
      />
      {parts.map((part) => (
        <ValueRow key={part.label} {...part} />
      ))}
      <Divider />
      {totals.map((total) => (
        <ValueRow key={total.label} {...total} />
      ))}
    </Card>
  );
}
