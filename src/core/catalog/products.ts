import type {
  Catalog,
  LaborProduct,
  LaborTask,
  Product,
  ProductCategory,
  ProductOf,
} from '@/core/catalog/types';
import { findMinBy, groupBy } from '@/core/math';

/** The specs that the calculators divide by or compare with, per category. */
const REQUIRED_SPECS: { [Category in ProductCategory]: (keyof ProductOf<Category>['specs'])[] } = {
  heat_pump: [
    'power_w55_kw',
    'sound_power_dba',
    'scop_w35',
    'cop_minus7_w35',
    'cop_plus2_w35',
    'cop_plus7_w35',
    'cop_plus12_w35',
    'scop_w55',
    'cop_minus7_w55',
    'cop_plus2_w55',
    'cop_plus7_w55',
    'cop_plus12_w55',
  ],
  panel: ['area_m2'],
  inverter: [],
  battery: ['capacity_kwh'],
  ac_indoor: ['seer'],
  ac_outdoor: ['port_count'],
  radiator: [],
  ufh: [],
  tank: ['volume_l'],
  labor: [],
};

const CATEGORIES_WITHOUT_POWER: readonly ProductCategory[] = ['battery', 'ufh', 'tank', 'labor'];

function isPositiveNumber(value: unknown): boolean {
  return typeof value === 'number' && value > 0;
}

// The catalog may be older or newer than this app's schema, so the static type is not proof.
function isQuotable(product: Product): boolean {
  const specs: Record<string, unknown> = product.specs;
  const requiredSpecs: readonly string[] = REQUIRED_SPECS[product.category] ?? [];

  return (
    product.active &&
    isPositiveNumber(product.price_pln) &&
    (isPositiveNumber(product.power_kw) || CATEGORIES_WITHOUT_POWER.includes(product.category)) &&
    requiredSpecs.every((name) => isPositiveNumber(specs[name]))
  );
}

// A catalog is immutable and one quote looks up products dozens of times, so it is indexed once.
const indexByCatalog = new WeakMap<Catalog, Map<string, Product[]>>();

function getCategoryIndex(catalog: Catalog): Map<string, Product[]> {
  const index =
    indexByCatalog.get(catalog) ??
    groupBy(catalog.products.filter(isQuotable), (product) => product.category);
  indexByCatalog.set(catalog, index);

  return index;
}

/** Lists the active products of `category` that have a price and every spec that a quote needs. */
export function listProducts<Category extends ProductCategory>(
  catalog: Catalog,
  category: Category,
): ProductOf<Category>[] {
  return [...(getCategoryIndex(catalog).get(category) ?? [])] as ProductOf<Category>[];
}

export function findLabor(catalog: Catalog, task: LaborTask): LaborProduct | undefined {
  return findCheapest(listProducts(catalog, 'labor').filter(({ specs }) => specs.task === task));
}

export function findCheapest<Item extends Product>(products: readonly Item[]): Item | undefined {
  return findMinBy(products, (product) => product.price_pln);
}

/** Orders by ascending power, and equal power by ascending price. */
export function compareByPower(first: Product, second: Product): number {
  return first.power_kw - second.power_kw || first.price_pln - second.price_pln;
}

export function findSmallest<Item extends Product>(products: readonly Item[]): Item | undefined {
  return [...products].sort(compareByPower)[0];
}

export function groupByBrand<Item extends Product>(products: readonly Item[]): Map<string, Item[]> {
  return groupBy(products, (product) => product.brand);
}

export type UnitSelection<Item> = {
  product: Item;
  quantity: number;
};

/** Selects the fewest identical units whose sizes add up to `requiredSize`, then the cheapest. */
export function selectCoveringUnits<Item extends Product>(
  products: readonly Item[],
  getSize: (product: Item) => number,
  requiredSize: number,
): UnitSelection<Item> | undefined {
  const quantity = Math.ceil(requiredSize / Math.max(...products.map(getSize)));
  const product = findCheapest(products.filter((item) => getSize(item) * quantity >= requiredSize));

  return product && { product, quantity };
}
