import type { ReactElement } from 'react';

import { listAssumptions } from '@/components/quotes/texts/assumptions';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Section } from '@/ui/layout/section';
import { Card, Divider } from '@/ui/primitives/card';
import { Text } from '@/ui/primitives/text';
import { ValueRow } from '@/ui/primitives/value-row';

export function AssumptionsSection({ snapshot }: { snapshot: QuoteSnapshot }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;

  return (
    <Section title={t('result.assumptions.title')}>
      <Card gap={10}>
        {listAssumptions(snapshot, localizer).map((assumption, index) => (
          <ValueRow key={index} {...assumption} />
        ))}
        <Divider />
        <Text variant="caption" color="textMuted">
          {t('result.assumptions.disclaimer', { date: formatDate(snapshot.catalog_date) })}
        </Text>
      </Card>
    </Section>
  );
}
