import { listProducts } from '@/core/catalog/products';
import type {
  Catalog,
  Product,
  ProductCategory,
  ProductOf,
  SubsidyProgram,
} from '@/core/catalog/types';
import type { QuoteContext } from '@/core/quotes/types';
import starterCatalogJson from '@/core/testing/starter-catalog.json';

/** Generated from the server's starter catalog by `python -m dev.catalog_fixture`. */
export const STARTER_CATALOG = starterCatalogJson as Catalog;

/** A day on which the starter catalog's heat pump and battery programmes are both open. */
export const TODAY = '2027-01-10';

export function buildContext(overrides: Partial<QuoteContext> = {}): QuoteContext {
  return { catalog: STARTER_CATALOG, today: TODAY, ...overrides };
}

/** Builds a context whose catalog is the starter catalog with each product mapped to 0..n others. */
export function buildContextWithProducts(
  mapProduct: (product: Product) => Product | Product[],
): QuoteContext {
  return buildContext({
    catalog: { ...STARTER_CATALOG, products: STARTER_CATALOG.products.flatMap(mapProduct) },
  });
}

export function getStarterProduct<Category extends ProductCategory>(
  category: Category,
  modelPart: string,
): ProductOf<Category> {
  const product = listProducts(STARTER_CATALOG, category).find(({ model }) =>
    model.includes(modelPart),
  );
  if (!product) {
    throw new Error(`the starter catalog has no ${category} whose model contains "${modelPart}"`);
  }

  return product;
}

export function buildSubsidyProgram(overrides: Partial<SubsidyProgram> = {}): SubsidyProgram {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Programme',
    applies_to: ['heat_pump', 'pv', 'ac', 'heating'],
    rule: { percent: 40, cap_pln: 20_000 },
    valid_from: '2027-01-01',
    valid_to: '2027-12-31',
    active: true,
    conditions: null,
    income_limit: null,
    ...overrides,
  };
}
