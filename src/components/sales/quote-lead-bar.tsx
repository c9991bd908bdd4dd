import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { SyncBadge } from '@/components/outbox/sync-badge';
import { ListRow } from '@/ui/primitives/list-row';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';
import { radii, spacing } from '@/ui/theme/tokens';

import { QuoteStatusButton } from './quote-status';

/** The lead and the status of a quote, for salespeople and staff. */
export function QuoteLeadBar({ quote }: { quote: OpenQuote }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role } = useProfile();

  const { saved, lead_id: leadId, lead_name: leadName, lead_city: leadCity } = quote;
  if (!leadId && (!saved || role === 'staff')) return null;

  const leadPath = role === 'staff' ? `/requests/${leadId}` : `/leads/${leadId}`;
  const source = saved?.contact_requested_at && t('sales.customersQuote');

  return (
    <Column gap={0} style={styles.bar}>
      <Row gap={8}>
        <Column fill>
          {leadName ? (
            <ListRow
              title={leadName}
              subtitle={source || leadCity || undefined}
              trailing={false}
              onPress={() => router.navigate(leadPath)}
            />
          ) : (
            <Text color="textMuted">{t('sales.noLead')}</Text>
          )}
        </Column>
        {saved && <QuoteStatusButton quote={quote} />}
      </Row>
      {saved && saved.sync.status !== 'synced' && (
        <Row style={styles.syncRow}>
          <SyncBadge sync={saved.sync} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingLeft: spacing.card,
    paddingRight: 10,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  syncRow: { paddingVertical: 4 },
}));
