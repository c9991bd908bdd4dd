import type { ReactElement } from 'react';

import { listMonthLabels } from '@/components/quotes/texts/months';
import { calculateSelfSufficiencyPercent } from '@/core/pv/energy-balance';
import type { PvDetails } from '@/core/quotes/types';
import { MonthlyChart } from '@/ui/charts/monthly-chart';
import { ShareBar } from '@/ui/charts/share-bar';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Section } from '@/ui/layout/section';
import { Card, ListCard } from '@/ui/primitives/card';
import { Column } from '@/ui/primitives/stack';
import { ValueRow } from '@/ui/primitives/value-row';

export function PvEnergySection({ details }: { details: PvDetails }): ReactElement {
  const { t, formatPower, formatQuantity, formatRoundedMoney } = useLocalizer();

  const production = formatQuantity(details.annual_production_kwh, 'kWh');
  const consumption = formatQuantity(details.annual_consumption_kwh, 'kWh');
  const selfSufficiencyPercent = calculateSelfSufficiencyPercent(
    details.self_consumed_kwh,
    details.annual_consumption_kwh,
  );

  return (
    <Section title={t('result.pv.title')}>
      <Card>
        <MonthlyChart
          series={[
            {
              label: t('result.pv.production'),
              totalText: production,
              color: 'pv',
              values: details.monthly_production_kwh,
            },
            {
              label: t('result.pv.consumption'),
              totalText: consumption,
              color: 'chartNeutral',
              values: details.monthly_consumption_kwh,
            },
          ]}
          monthLabels={listMonthLabels(t)}
          description={t('result.pv.chartDescription', { production, consumption })}
        />
      </Card>
      <ListCard>
        <Column gap={8}>
          <ValueRow
            isTotal
            label={t('result.pv.selfSufficiency')}
            caption={t('result.pv.selfSufficiencyHint')}
            value={`${selfSufficiencyPercent}%`}
          />
          <ShareBar
            parts={[
              { value: selfSufficiencyPercent, color: 'pv' },
              { value: 100 - selfSufficiencyPercent, color: 'chartNeutral' },
            ]}
          />
        </Column>
        <Column gap={8}>
          <ValueRow
            label={t('result.pv.selfConsumed')}
            caption={formatQuantity(details.self_consumed_kwh, 'kWh')}
            value={formatRoundedMoney(details.self_consumption_savings_pln)}
          />
          <ValueRow
            label={t('result.pv.depositUsed')}
            caption={t('result.pv.exported', {
              energy: formatQuantity(details.exported_kwh, 'kWh'),
            })}
            value={formatRoundedMoney(details.deposit_used_pln)}
          />
          {details.refund_pln > 0 && (
            <ValueRow
              label={t('result.pv.refund')}
              value={formatRoundedMoney(details.refund_pln)}
            />
          )}
        </Column>
        <Column gap={8}>
          <ValueRow
            label={t('wizard.size.pv')}
            value={formatPower(details.required_power_w, 'kWp')}
          />
          <ValueRow
            label={t('result.pv.suggestedBattery')}
            value={formatQuantity(details.suggested_battery_kwh, 'kWh', 1)}
          />
        </Column>
      </ListCard>
    </Section>
  );
}
