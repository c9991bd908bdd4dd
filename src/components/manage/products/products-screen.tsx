import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useProducts } from '@/api/manage/catalog';
import { FilterBar, useListFilters } from '@/components/manage/parts/list-filters';
import { ListScreen } from '@/components/manage/parts/list-screen';
import { RecordCard } from '@/components/manage/parts/record-card';
import type { Product, ProductCategory } from '@/core/catalog/types';
import { POWER_UNITS, PRODUCT_CATEGORIES } from '@/core/manage/product-form';
import { toWatts } from '@/core/units';
import { Sheet } from '@/ui/feedback/sheet';
import { type Localizer, useLocalizer } from '@/ui/i18n/localizer';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';

import { CategoryPicture } from './category-picture';

function describeKind(product: Product, { t, formatPower, formatQuantity }: Localizer): string {
  const name = t(`quotes.category.${product.category}`);
  const unit = POWER_UNITS[product.category];
  const powerW = toWatts(product.power_kw);

  if (unit === undefined) return name;
  return `${name} · ${unit === 'W' ? formatQuantity(powerW, unit) : formatPower(powerW)}`;
}

export function ProductsScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const filters = useListFilters<ProductCategory>();
  const products = useProducts({ category: filters.group, search: filters.search });
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  function addProduct(category: ProductCategory): void {
    setIsChoosingCategory(false);
    router.navigate(`/manage/products/new/${category}`);
  }

  function renderProduct(product: Product): ReactElement {
    return (
      <RecordCard
        picture={<CategoryPicture category={product.category} />}
        title={`${product.brand} ${product.model}`}
        caption={describeKind(product, localizer)}
        figure={formatMoney(product.price_pln)}
        badge={product.active ? undefined : { label: t('manage.products.inactive') }}
        onPress={() => router.navigate(`/manage/products/${product.id}`)}
      />
    );
  }

  return (
    <ListScreen
      title={t('manage.products.title')}
      query={products}
      renderItem={renderProduct}
      filters={filters}
      header={
        <FilterBar
          filters={filters}
          placeholder={t('manage.products.search')}
          groups={PRODUCT_CATEGORIES.map((value) => ({
            value,
            label: t(`quotes.category.${value}`),
          }))}
        />
      }
      empty={{
        icon: 'package-variant-closed',
        title: t('manage.products.emptyTitle'),
        message: t('manage.products.emptyMessage'),
      }}
      addAction={{ label: t('manage.products.add'), onPress: () => setIsChoosingCategory(true) }}
    >
      <Sheet
        isOpen={isChoosingCategory}
        title={t('manage.products.chooseCategory')}
        onClose={() => setIsChoosingCategory(false)}
      >
        <ListCard>
          {PRODUCT_CATEGORIES.map((category) => (
            <ListRow
              key={category}
              leading={<CategoryPicture category={category} />}
              title={t(`quotes.category.${category}`)}
              onPress={() => addProduct(category)}
            />
          ))}
        </ListCard>
      </Sheet>
    </ListScreen>
  );
}
