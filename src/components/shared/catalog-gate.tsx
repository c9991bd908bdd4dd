import type { ReactElement } from 'react';

import { useCatalog } from '@/api/catalog';
import { getWarsawDate } from '@/core/calendar';
import type { QuoteContext } from '@/core/quotes/types';
import { useNow } from '@/ui/i18n/now';

import { PlaceholderScreen } from './placeholder-screen';

/** The catalog and today's date; null until the catalog has been downloaded once. */
export function useQuoteContext(): QuoteContext | null {
  const { data: catalog } = useCatalog();
  const now = useNow();

  return catalog ? { catalog, today: getWarsawDate(now) } : null;
}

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
