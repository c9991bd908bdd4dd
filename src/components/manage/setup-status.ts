import type { Catalog } from '@/core/catalog/types';

export function isSetupComplete(catalog: Catalog): boolean {
  return catalog.company !== null && catalog.products.length > 0;
}
