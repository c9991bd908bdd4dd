import { useCatalog } from '@/api/catalog';
import { getWarsawDate } from '@/core/calendar';
import type { QuoteContext } from '@/core/quotes/types';
import { useNow } from '@/ui/i18n/now';

/** The catalog and today's date; null until the catalog has been downloaded once. */
export function useQuoteContext(): QuoteContext | null {
  const { data: catalog } = useCatalog();
  const now = useNow();

  return catalog ? { catalog, today: getWarsawDate(now) } : null;
}
