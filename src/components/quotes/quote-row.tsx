import type { ReactElement } from 'react';

import type { WithSync } from '@/api/outbox/pending-entities';
import { useProfile } from '@/api/profile/hooks';
import type { QuoteSummary } from '@/api/quotes/queries';
import { SyncBadge } from '@/components/outbox/sync-badge';
import { QuoteStatusBadge, RequestProgressBadge } from '@/components/sales/quote-status';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

import { QuoteTypePicture } from './quote-visuals';
import { formatSize } from './texts/summary';

type QuoteRowProps = { quote: WithSync<QuoteSummary>; onPress?: () => void };

/** Salespeople and staff see the lead and the status; a customer sees the type. */
export function QuoteRow({ quote, onPress }: QuoteRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDay, formatRoundedMoney } = localizer;
  const isCustomer = useProfile().role === 'customer';
  const isNarrow = useIsNarrow();

  const typeName = t(`quotes.type.${quote.type}.name`);
  const size = quote.size_w > 0 && formatSize(quote.type, quote.size_w, localizer);
  const details = [size, (quote.lead_name && quote.lead_city) || formatDay(quote.created_at)];

  const title = (
    <Text
      variant="bodyStrong"
      accessibilityLabel={quote.lead_name ? `${quote.lead_name}, ${typeName}` : undefined}
    >
      {quote.lead_name ?? typeName}
    </Text>
  );
  const price = (
    <Text variant="bodyStrong">
      {quote.needs_individual_design ? t('quotes.unpriced') : formatRoundedMoney(quote.net_pln)}
    </Text>
  );
  const caption = (
    <Text variant="caption" color="textMuted">
      {details.filter(Boolean).join(' · ')}
    </Text>
  );
  const badges = (
    <Row gap={4} wrap style={{ flexShrink: 1 }}>
      {!isCustomer && <QuoteStatusBadge status={quote.status} />}
      {isCustomer && quote.contact_requested_at && <RequestProgressBadge status={quote.status} />}
      <SyncBadge sync={quote.sync} />
    </Row>
  );

  const content = (
    <Row>
      <QuoteTypePicture type={quote.type} />
      {isNarrow ? (
        <Column gap={2} fill>
          {title}
          {caption}
          <Line start={price} end={badges} />
        </Column>
      ) : (
        <Column gap={2} fill>
          <Line start={title} end={price} />
          <Line start={caption} end={badges} />
        </Column>
      )}
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** Where `end` does not fit, it moves down whole, so that no word breaks. */
function Line({ start, end }: { start: ReactElement; end: ReactElement }): ReactElement {
  return (
    <Row gap={8} justify="space-between" wrap style={{ rowGap: 2 }}>
      {start}
      {end}
    </Row>
  );
}
