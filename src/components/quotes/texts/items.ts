import type { Product } from '@/core/catalog/types';
import { MAX_REDUCED_VAT_AREA_M2 } from '@/core/pricing/price';
import type { ProductItem, QuoteItem } from '@/core/quotes/types';
import { toWatts } from '@/core/units';
import type { Localizer } from '@/ui/i18n/localizer';

type ItemText = { title: string; caption: string };

/** A product's name, and the facts that identify it. Generic goods are named by what they are. */
export function describeProduct(
  product: Product,
  { t, formatPower, formatQuantity }: Localizer,
): { title: string; facts: string[] } {
  const name = `${product.brand} ${product.model}`;
  const power = formatPower(toWatts(product.power_kw));

  switch (product.category) {
    case 'heat_pump':
      return { title: `${product.brand} ${product.specs.series}`, facts: [power, product.model] };
    case 'inverter':
    case 'ac_indoor':
    case 'ac_outdoor':
      return { title: name, facts: [t(`quotes.category.${product.category}`), power] };
    case 'panel':
    case 'battery':
    case 'radiator':
      return { title: name, facts: [t(`quotes.category.${product.category}`)] };
    case 'tank':
      return {
        title: `${t('quotes.category.tank')}, ${formatQuantity(product.specs.volume_l, 'l')}`,
        facts: [],
      };
    case 'ufh': {
      const { component, loop_count: loopCount } = product.specs;
      return {
        title: t(`quotes.ufhComponent.${component}`),
        facts: loopCount ? [t('quotes.loopCount', { count: loopCount })] : [],
      };
    }
    case 'labor':
      return { title: t(`quotes.laborTask.${product.specs.task}`), facts: [] };
  }
}

function getQuantityUnit(product: Product): 'm' | 'm²' | null {
  if (product.category === 'labor') {
    return product.specs.task === 'underfloor_installation' ? 'm²' : null;
  }
  if (product.category !== 'ufh' || product.specs.component === 'manifold') return null;

  return product.specs.component === 'pipe' ? 'm' : 'm²';
}

export function formatItemQuantity(
  { product, quantity }: ProductItem,
  { formatNumber, formatQuantity }: Localizer,
): string {
  const unit = getQuantityUnit(product);

  return unit ? formatQuantity(quantity, unit, 2) : formatNumber(quantity);
}

export function describeItem(item: QuoteItem, localizer: Localizer): ItemText {
  const { t, formatMoney, formatQuantity } = localizer;

  switch (item.kind) {
    case 'discount':
      return { title: t('result.equipment.discount'), caption: '' };
    case 'vat_surcharge':
      return {
        title: t('result.equipment.vatSurcharge'),
        caption: t('result.equipment.vatSurchargeReason', {
          area: formatQuantity(MAX_REDUCED_VAT_AREA_M2, 'm²'),
        }),
      };
    case 'product': {
      const { title, facts } = describeProduct(item.product, localizer);
      const unitPrice = formatMoney(item.product.price_pln);
      const multiple =
        item.quantity !== 1 && `${formatItemQuantity(item, localizer)}\u00A0×\u00A0${unitPrice}`;

      return { title, caption: [item.room_name, ...facts, multiple].filter(Boolean).join(' · ') };
    }
  }
}
