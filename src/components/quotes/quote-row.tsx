import type { ReactElement } from 'react';

import type { WithSync } from '@/api/outbox/pending-entities';
import type { QuoteSummary } from '@/api/quotes/queries';
import { SyncBadge } from '@/components/outbox/sync-badge';
import { useLocalizer } from '@/ui/i18n/localizer';
import { ListRow } from '@/ui/primitives/list-row';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

import { QuoteTypePicture } from './quote-visuals';
import { formatSize } from './texts/summary';

type QuoteRowProps = { quote: WithSync<QuoteSummary>; onPress?: () => void };

export function QuoteRow({ quote, onPress }: QuoteRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDay, formatRoundedMoney } = localizer;
  const size = quote.size_w > 0 && formatSize(quote.type, quote.size_w, localizer);

  return (
    <ListRow
      leading={<QuoteTypePicture type={quote.type} />}
      title={t(`quotes.type.${quote.type}.name`)}
      subtitle={[size, formatDay(quote.created_at)].filter(Boolean).join(' · ')}
      trailing={
        <Column gap={2} align="flex-end" style={{ maxWidth: '42%' }}>
          <Text variant="bodyStrong" align="right">
            {quote.needs_individual_design
              ? t('quotes.unpriced')
              : formatRoundedMoney(quote.net_pln)}
          </Text>
          <SyncBadge sync={quote.sync} />
        </Column>
      }
      onPress={onPress}
    />
  );
}
