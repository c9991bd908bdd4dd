import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuotes } from '@/api/quotes/hooks';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';

import { QuoteRow } from './quote-row';

const RECENT_QUOTE_COUNT = 2;

/** Renders nothing until the user has a quote. */
export function RecentQuotesSection(): ReactElement | null {
  const { t } = useTranslation();
  const quotes = useQuotes().items.slice(0, RECENT_QUOTE_COUNT);
  if (quotes.length === 0) return null;

  return (
    <Section
      title={t('quotes.list.recent')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/quotes') }}
    >
      <ListCard>
        {quotes.map((quote) => (
          <QuoteRow
            key={quote.id}
            quote={quote}
            onPress={() => router.navigate(`/quotes/${quote.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
