import type { ReactElement } from 'react';

import { getHouseEquipment } from '@/components/quotes/quote-visuals';
import { summarizeSystem } from '@/components/quotes/texts/summary';
import { describeCost } from '@/components/quotes/texts/totals';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { ShareBar } from '@/ui/charts/share-bar';
import { useLocalizer } from '@/ui/i18n/localizer';
import { HeroFigure, HouseHero } from '@/ui/layout/house-hero';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

export function CostHero({ snapshot }: { snapshot: QuoteSnapshot }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { label, value, gross, subsidy } = describeCost(snapshot, localizer);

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
          {gross}
        </Text>
        <Text variant="captionStrong" color="accent">
          {subsidy}
        </Text>
      </Row>
    </>
  );

  return (
    <HouseHero equipment={getHouseEquipment(snapshot)} footer={subsidy !== null && costSplit}>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
      <HeroFigure text={value} />
      <Text variant="caption" color="onHeroMuted">
        {`${summarizeSystem(snapshot, localizer)} · ${t('result.hero.installed')}`}
      </Text>
    </HouseHero>
  );
}
