import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QUOTE_TYPE_VISUALS } from '@/components/quotes/quote-visuals';
import type { HeatPumpDetails, HeatPumpInputs } from '@/core/quotes/types';
import { ComparisonBars } from '@/ui/charts/comparison-bars';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Illustration } from '@/ui/illustrations/illustration';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';
import { Text } from '@/ui/primitives/text';

type HeatingCostCardProps = { inputs: HeatPumpInputs; details: HeatPumpDetails };

export function HeatingCostCard({ inputs, details }: HeatingCostCardProps): ReactElement {
  const { t, formatQuantity, formatRoundedMoney } = useLocalizer();
  const backupTemperatureC = details.backup_heater_below_c;

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('result.heatPump.annualCost')}
      </Text>
      <ComparisonBars
        bars={[
          {
            label: t(`quotes.fuel.${inputs.current_fuel}.name`),
            value: details.current_cost_pln,
            valueText: formatRoundedMoney(details.current_cost_pln),
            color: 'chartNeutral',
          },
          {
            label: t('result.heatPump.withHeatPump'),
            value: details.heat_pump_cost_pln,
            valueText: formatRoundedMoney(details.heat_pump_cost_pln),
            color: 'heatPump',
          },
        ]}
      />
      <Text variant="caption" color="textMuted">
        {backupTemperatureC === null
          ? t('result.heatPump.noBackupHeater')
          : t('result.heatPump.backupHeater', {
              temperature: formatQuantity(backupTemperatureC, '°C'),
            })}
      </Text>
    </Card>
  );
}

export function AddSolarCard({ quoteId }: { quoteId: string }): ReactElement {
  const { t } = useLocalizer();
  const { svg, color } = QUOTE_TYPE_VISUALS.pv;

  return (
    <Card color={color} onPress={() => router.navigate(`/quotes/${quoteId}/add-solar`)}>
      <ListRow
        leading={<Illustration svg={svg} width={64} />}
        title={t('result.heatPump.addSolar')}
        subtitle={t('result.heatPump.addSolarHint')}
        trailing={<Icon name="chevron-right" />}
      />
    </Card>
  );
}
