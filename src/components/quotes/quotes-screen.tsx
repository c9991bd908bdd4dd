import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WithSync } from '@/api/outbox/pending-entities';
import { useDeleteQuote, useQuotes } from '@/api/quotes/hooks';
import type { QuoteSummary } from '@/api/quotes/queries';
import { isQuoteLocked } from '@/api/quotes/quote-lock';
import { useAccount } from '@/api/session/account';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { useUndoableDelete } from '@/components/shared/use-undoable-delete';
import { EmptyState } from '@/ui/feedback/empty-state';
import { DeletableCard } from '@/ui/layout/deletable-card';
import { PageTitle } from '@/ui/layout/page-title';
import { PagedList } from '@/ui/layout/paged-list';
import { ScreenFrame } from '@/ui/layout/screen';
import { IconButton } from '@/ui/primitives/icon-button';

import { CalculatorSheet } from './calculator-sheet';
import { openCalculator } from './calculator-tiles';
import { QuoteRow } from './quote-row';
import { QuoteTypePicture } from './quote-visuals';

export function QuotesScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const quotes = useQuotes();
  const { hiddenIds, requestDelete } = useUndoableDelete(useDeleteQuote(), t('quotes.delete.done'));
  const [isChoosingCalculator, setIsChoosingCalculator] = useState(false);

  function renderQuote(quote: WithSync<QuoteSummary>): ReactElement {
    const isDeletable =
      quote.owner_id === account.id && !isQuoteLocked(quote, account.initialProfile.role);

    return (
      <DeletableCard
        key={quote.id}
        onPress={() => router.navigate(`/quotes/${quote.id}`)}
        onDelete={isDeletable ? () => requestDelete(quote.id) : undefined}
      >
        <QuoteRow quote={quote} />
      </DeletableCard>
    );
  }

  return (
    <ScreenFrame>
      <PagedList
        query={{ ...quotes, items: quotes.items.filter(({ id }) => !hiddenIds.includes(id)) }}
        renderItem={renderQuote}
        header={
          <>
            <PageTitle
              title={t('quotes.list.title')}
              action={
                <IconButton
                  icon="plus"
                  variant="primary"
                  accessibilityLabel={t('quotes.list.new')}
                  onPress={() => setIsChoosingCalculator(true)}
                />
              }
            />
            <OfflineBanner />
          </>
        }
        emptyState={
          <EmptyState
            picture={<QuoteTypePicture type="heat_pump" size="large" />}
            title={t('quotes.list.emptyTitle')}
            message={t('quotes.list.emptyMessage')}
            action={{ label: t('quotes.list.start'), onPress: () => setIsChoosingCalculator(true) }}
          />
        }
      />
      <CalculatorSheet
        isOpen={isChoosingCalculator}
        onSelect={openCalculator}
        onClose={() => setIsChoosingCalculator(false)}
      />
    </ScreenFrame>
  );
}
