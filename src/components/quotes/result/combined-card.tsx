import type { ReactElement } from 'react';

import { formatPayback } from '@/components/quotes/texts/key-figures';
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
  const { t, formatPower, formatRoundedMoney } = localizer;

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
      <ValueRow
        label={`${t('quotes.type.heat_pump.name')}, ${formatPower(combined.heat_pump_size_w)}`}
        value={formatRoundedMoney(combined.heat_pump_net_pln)}
      />
      <ValueRow
        label={`${t('quotes.type.pv.name')}, ${formatPower(pv.size_w, 'kWp')}`}
        value={formatRoundedMoney(pv.net_pln)}
      />
      <Divider />
      <ValueRow
        isTotal
        label={t('result.combined.cost')}
        value={formatRoundedMoney(combined.net_pln)}
      />
      <ValueRow
        label={t('result.savings.label')}
        value={formatRoundedMoney(combined.annual_savings_pln)}
        valueColor={combined.annual_savings_pln > 0 ? 'success' : 'danger'}
      />
      <ValueRow
        label={t('result.payback.label')}
        value={formatPayback(combined.payback_years, localizer)}
      />
    </Card>
  );
}
