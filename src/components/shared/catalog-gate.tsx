import type { ReactElement } from 'react';

import { useCatalog } from '@/api/catalog';
import type { QuoteContext } from '@/core/quotes/types';

import { PlaceholderScreen } from './placeholder-screen';
import { useQuoteContext } from './use-quote-context';

/** Renders its screen once the catalog is known, and a loading or retry screen until then. */
export function CatalogGate({
  children,
}: {
  children: (context: QuoteContext) => ReactElement;
}): ReactElement {
  const { error, isFetching, refetch } = useCatalog();
  const context = useQuoteContext();

  if (context) return children(context);
  return <PlaceholderScreen isLoading={isFetching} error={error} onRetry={refetch} />;
}
