import type { ReactElement } from 'react';

import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { describeItem } from '@/components/quotes/texts/items';
import { TAX_RELIEF_MAX_BASE_PLN, TAX_RELIEF_PERCENT } from '@/core/pricing/tax-relief';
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
  const { t, formatMoney, formatRoundedMoney } = localizer;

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
            trailing={<Text variant="bodyStrong">{mainLine.total}</Text>}
          />
        )}
        <Column gap={8}>
          {otherLines.map(({ title, caption, total }, index) => (
            <ValueRow key={index} label={title} caption={caption} value={total} />
          ))}
        </Column>
        <Column gap={8}>
          <ValueRow
            isTotal
            label={t('result.equipment.gross')}
            value={formatMoney(snapshot.gross_pln)}
          />
          {snapshot.subsidy_pln > 0 && (
            <>
              <ValueRow
                label={t('result.subsidies.title')}
                value={formatMoney(-snapshot.subsidy_pln)}
                valueColor="success"
              />
              <ValueRow
                isTotal
                label={t('result.hero.costAfterSubsidy')}
                value={formatMoney(snapshot.net_pln)}
              />
            </>
          )}
        </Column>
        {snapshot.tax_relief_pln > 0 && (
          <ValueRow
            label={t('result.equipment.taxRelief')}
            caption={t('result.equipment.taxReliefTerms', {
              percent: TAX_RELIEF_PERCENT,
              limit: formatMoney(TAX_RELIEF_MAX_BASE_PLN),
            })}
            value={formatRoundedMoney(snapshot.tax_relief_pln)}
            valueColor="textMuted"
          />
        )}
      </ListCard>
    </Section>
  );
}
