import type { ReactElement } from 'react';

import { getHouseEquipment } from '@/components/quotes/quote-visuals';
import { summarizeSystem } from '@/components/quotes/texts/summary';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { ShareBar } from '@/ui/charts/share-bar';
import { useLocalizer } from '@/ui/i18n/localizer';
import { HeroFigure, HouseHero } from '@/ui/layout/house-hero';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

export function CostHero({ snapshot }: { snapshot: QuoteSnapshot }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatRoundedMoney } = localizer;
  const hasSubsidy = snapshot.subsidy_pln > 0;
  const isCombined = snapshot.type === 'pv' && snapshot.inputs.heat_pump !== null;
  const costLabel = t(hasSubsidy ? 'result.hero.costAfterSubsidy' : 'result.hero.cost');

  const costSplit = (
    <>
      <ShareBar
        parts={[
          { value: snapshot.net_pln, color: 'onHero' },
          { value: snapshot.subsidy_pln, color: 'accent' },
        ]}
      />
      <Row justify="space-between" wrap style={{ rowGap: 0 }}>
        <Text variant="caption" color="onHeroMuted">
          {t('result.hero.gross', { amount: formatRoundedMoney(snapshot.gross_pln) })}
        </Text>
        <Text variant="captionStrong" color="accent">
          {t('result.hero.subsidy', { amount: formatRoundedMoney(-snapshot.subsidy_pln) })}
        </Text>
      </Row>
    </>
  );

  return (
    <HouseHero equipment={getHouseEquipment(snapshot)} footer={hasSubsidy && costSplit}>
      <Text variant="caption" color="onHeroMuted">
        {isCombined ? t('result.hero.solarPart') : costLabel}
      </Text>
      <HeroFigure text={formatRoundedMoney(snapshot.net_pln)} />
      <Text variant="caption" color="onHeroMuted">
        {`${summarizeSystem(snapshot, localizer)} · ${t('result.hero.installed')}`}
      </Text>
    </HouseHero>
  );
}
