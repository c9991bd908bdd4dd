import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QUOTE_TYPE_VISUALS } from '@/components/quotes/quote-visuals';
import { Illustration } from '@/ui/illustrations/illustration';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';

export function AddSolarCard({ quoteId }: { quoteId: string }): ReactElement {
  const { t } = useTranslation();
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
