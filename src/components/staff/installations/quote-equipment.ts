import { describeProduct, formatItemQuantity } from '@/components/quotes/texts/items';
import type { ProductItem, QuoteItem } from '@/core/quotes/types';
import type { EquipmentValues } from '@/core/staff/installation-form';
import type { Localizer } from '@/ui/i18n/localizer';

/** Sums the lines of one product, which a quote lists once for each room. */
function mergeProductItems(items: QuoteItem[]): ProductItem[] {
  const itemsByProductId = new Map<string, ProductItem>();

  for (const item of items) {
    if (item.kind !== 'product' || item.product.category === 'labor') continue;

    const quantity = item.quantity + (itemsByProductId.get(item.product.id)?.quantity ?? 0);
    itemsByProductId.set(item.product.id, { ...item, quantity });
  }

  return [...itemsByProductId.values()];
}

function describeDevice(
  item: ProductItem,
  localizer: Localizer,
): { name: string; quantity: string } {
  const { product } = item;
  const { title } = describeProduct(product, localizer);

  // An installation counts pieces, so a length or an area becomes part of the name.
  if (product.category === 'ufh' && product.specs.component !== 'manifold') {
    return { name: `${title}, ${formatItemQuantity(item, localizer)}`, quantity: '1' };
  }

  const name = product.category === 'heat_pump' ? `${title} ${product.model}` : title;

  return { name, quantity: String(item.quantity) };
}

/** The devices of a quote as rows of the installation form, without labour and discounts. */
export function listQuoteEquipment(items: QuoteItem[], localizer: Localizer): EquipmentValues[] {
  return mergeProductItems(items).map((item) => ({
    ...describeDevice(item, localizer),
    category: item.product.category,
    serial_number: '',
  }));
}
