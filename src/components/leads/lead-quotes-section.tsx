import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadQuotes } from '@/api/leads/hooks';
import { QuoteRow } from '@/components/quotes/quote-row';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { Section } from '@/ui/layout/section';
import { Button } from '@/ui/primitives/button';
import { ListCard } from '@/ui/primitives/card';
import { Text } from '@/ui/primitives/text';

export function LeadQuotesSection({ leadId }: { leadId: string }): ReactElement {
  const { t } = useTranslation();
  const { items, isLoading, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useLeadQuotes(leadId);

  return (
    <Section title={t('quotes.list.title')}>
      {isLoading && items.length === 0 ? (
        <SkeletonList heights={[88]} />
      ) : (
        <ListCard>
          {items.map((quote) => (
            <QuoteRow
              key={quote.id}
              quote={{ ...quote, lead_name: null }}
              onPress={() => router.navigate(`/quotes/${quote.id}`)}
            />
          ))}
          {items.length === 0 && <Text color="textMuted">{t('leads.noQuotes')}</Text>}
        </ListCard>
      )}
      {hasNextPage && (
        <Button
          label={t('leads.olderQuotes')}
          variant="text"
          isLoading={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </Section>
  );
}
