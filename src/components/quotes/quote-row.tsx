import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WithSync } from '@/api/outbox/pending-entities';
import { useProfile } from '@/api/profile/hooks';
import type { QuoteSummary } from '@/api/quotes/queries';
import { SyncBadge } from '@/components/outbox/sync-badge';
import { QuoteStatusBadge } from '@/components/sales/quote-status';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Badge } from '@/ui/primitives/badge';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';

import { QuoteTypePicture } from './quote-visuals';
import { formatSize } from './texts/summary';

type QuoteRowProps = { quote: WithSync<QuoteSummary>; onPress?: () => void };

/** Salespeople and staff see the lead and the status; a customer sees the type. */
export function QuoteRow({ quote, onPress }: QuoteRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDay, formatRoundedMoney } = localizer;
  const isCustomer = useProfile().role === 'customer';

  const typeName = t(`quotes.type.${quote.type}.name`);
  const size = quote.size_w > 0 && formatSize(quote.type, quote.size_w, localizer);
  const details = [size, (quote.lead_name && quote.lead_city) || formatDay(quote.created_at)];

  const content = (
    <Row>
      <QuoteTypePicture type={quote.type} />
      <Column gap={2} fill>
        <Row gap={8} justify="space-between" wrap style={styles.line}>
          <Text
            variant="bodyStrong"
            accessibilityLabel={quote.lead_name ? `${quote.lead_name}, ${typeName}` : undefined}
          >
            {quote.lead_name ?? typeName}
          </Text>
          <Text variant="bodyStrong">
            {quote.needs_individual_design
              ? t('quotes.unpriced')
              : formatRoundedMoney(quote.net_pln)}
          </Text>
        </Row>
        <Row gap={8} justify="space-between" wrap style={styles.line}>
          <Text variant="caption" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </Text>
          <Row gap={4} wrap style={styles.badges}>
            {!isCustomer && <QuoteStatusBadge status={quote.status} />}
            {isCustomer && quote.contact_requested_at && (
              <Badge tone="success" label={t('sales.request.sent')} />
            )}
            <SyncBadge sync={quote.sync} />
          </Row>
        </Row>
      </Column>
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

// On a narrow screen the end of a line moves down whole, so that no word breaks.
const styles = StyleSheet.create({
  line: { rowGap: 2 },
  badges: { flexShrink: 1 },
});
