import type { ReactElement } from 'react';

import type { OpenQuote } from '@/api/quotes/open-quote';
import { describePaybackAdvice, listWarnings } from '@/components/quotes/texts/notes';
import { describeAcRooms, describeHeatingRooms } from '@/components/quotes/texts/rooms';
import { Banner } from '@/ui/feedback/banner';
import { useLocalizer } from '@/ui/i18n/localizer';

import { AddSolarCard } from './add-solar-card';
import { BalanceCard } from './balance-card';
import { CombinedCard } from './combined-card';
import { CostHero } from './cost-hero';
import { EquipmentSection } from './equipment-section';
import { GrantBatteryCard } from './grant-battery-card';
import { HeatingCostCard } from './heating-cost-card';
import { KeyFigures } from './key-figures';
import { PvEnergySection } from './pv-energy-section';
import { RoomsSection } from './rooms-section';
import { SubsidiesSection } from './subsidies-section';

/** The answer first, the charts second, the tables last. */
export function PricedSections({ quote }: { quote: OpenQuote }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const { snapshot } = quote;

  const advice = describePaybackAdvice(snapshot, localizer);
  const pvDetails = snapshot.type === 'pv' ? snapshot.details : null;

  return (
    <>
      <CostHero snapshot={snapshot} />
      <KeyFigures snapshot={snapshot} />
      {listWarnings(snapshot, localizer).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {advice && (
        <Banner icon="lightbulb-outline" title={t('result.advice.title')} message={advice} />
      )}
      <BalanceCard snapshot={snapshot} />
      {pvDetails?.combined && <CombinedCard pv={snapshot} combined={pvDetails.combined} />}

      {pvDetails && <PvEnergySection details={pvDetails} />}
      {snapshot.type === 'ac' && snapshot.details && (
        <RoomsSection rooms={describeAcRooms(snapshot.details, localizer)} />
      )}
      {snapshot.type === 'heating' && snapshot.details && (
        <RoomsSection rooms={describeHeatingRooms(snapshot.details, localizer)} />
      )}

      <SubsidiesSection snapshot={snapshot} />
      {pvDetails?.grant_battery && (
        <GrantBatteryCard quote={quote} offer={pvDetails.grant_battery} />
      )}
      <EquipmentSection snapshot={snapshot} />

      {snapshot.type === 'heat_pump' && snapshot.details && (
        <HeatingCostCard inputs={snapshot.inputs} details={snapshot.details} />
      )}
      {snapshot.co2_avoided_kg > 0 && (
        <Banner
          tone="success"
          icon="leaf"
          message={t('result.co2Avoided', { mass: formatQuantity(snapshot.co2_avoided_kg, 'kg') })}
        />
      )}
      {snapshot.type === 'heat_pump' && <AddSolarCard quoteId={quote.id} />}
    </>
  );
}
