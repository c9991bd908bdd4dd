import type { ReactElement } from 'react';

import type { HeatPumpDetails, HeatPumpInputs } from '@/core/quotes/types';
import { ComparisonBars } from '@/ui/charts/comparison-bars';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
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
