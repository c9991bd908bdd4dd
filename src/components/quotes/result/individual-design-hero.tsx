import type { ReactElement } from 'react';

import { getHouseEquipment } from '@/components/quotes/quote-visuals';
import { summarizeSystem } from '@/components/quotes/texts/summary';
import type { IndividualDesignReason, QuoteSnapshot } from '@/core/quotes/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { HouseHero } from '@/ui/layout/house-hero';
import { Text } from '@/ui/primitives/text';

type IndividualDesignHeroProps = { snapshot: QuoteSnapshot; reason: IndividualDesignReason };

export function IndividualDesignHero({
  snapshot,
  reason,
}: IndividualDesignHeroProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;

  return (
    <HouseHero
      equipment={getHouseEquipment(snapshot)}
      footer={
        <Text color="onHeroMuted">
          {`${t(`result.individualDesign.reason.${reason}`)} ${t('result.individualDesign.nextStep')}`}
        </Text>
      }
    >
      <Text variant="captionStrong" color="accent">
        {summarizeSystem(snapshot, localizer)}
      </Text>
      <Text role="heading" variant="heading" color="onHero">
        {t('result.individualDesign.title')}
      </Text>
    </HouseHero>
  );
}
