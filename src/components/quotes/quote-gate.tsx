import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useOpenQuote, type OpenQuote } from '@/api/quotes/open-quote';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';

/** Renders its screen with the quote that the route's `id` names, once that is known. */
export function QuoteGate({
  children,
}: {
  children: (quote: OpenQuote) => ReactElement;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { quote, isLoading, error, refresh } = useOpenQuote(id);

  if (quote) return children(quote);
  return <PlaceholderScreen isLoading={isLoading} error={error} onRetry={refresh} />;
}
