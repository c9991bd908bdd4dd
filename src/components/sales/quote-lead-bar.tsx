import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { ListRow } from '@/ui/primitives/list-row';
import { Column, Row } from '@/ui/primitives/stack';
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
  const details = [
    saved?.contact_requested_at ? t('sales.customersQuote') : leadCity,
    saved && saved.sync.status !== 'synced' && t(`outbox.${saved.sync.status}`),
  ];

  return (
    <Row gap={8} style={styles.bar}>
      <Column fill>
        <ListRow
          title={leadName ?? t('sales.noLead')}
          titleColor={leadName ? 'text' : 'textMuted'}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={false}
          onPress={leadId ? () => router.navigate(leadPath) : undefined}
        />
      </Column>
      {saved && <QuoteStatusButton quote={quote} />}
    </Row>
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
}));
