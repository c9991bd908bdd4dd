import type { ReactElement } from 'react';

import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { describeItem } from '@/components/quotes/texts/items';
import { describeTaxRelief, listTotals } from '@/components/quotes/texts/totals';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { ValueRow } from '@/ui/primitives/value-row';

export function EquipmentSection({ snapshot }: { snapshot: QuoteSnapshot }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const taxRelief = describeTaxRelief(snapshot, localizer);

  const [mainLine, ...otherLines] = snapshot.items.map((item) => ({
    ...describeItem(item, localizer),
    total: formatMoney(item.total_pln),
  }));

  return (
    <Section title={t('result.equipment.title')}>
      <ListCard>
        {mainLine && (
          <ListRow
            leading={<QuoteTypePicture type={snapshot.type} />}
            title={mainLine.title}
            subtitle={mainLine.caption}
            value={<Text variant="bodyStrong">{mainLine.total}</Text>}
          />
        )}
        <Column gap={8}>
          {otherLines.map(({ title, caption, total }, index) => (
            <ValueRow key={index} label={title} caption={caption} value={total} />
          ))}
        </Column>
        <Column gap={8}>
          {listTotals(snapshot, localizer).map((total) => (
            <ValueRow key={total.label} {...total} />
          ))}
        </Column>
        {taxRelief && <ValueRow {...taxRelief} />}
      </ListCard>
    </Section>
  );
}
