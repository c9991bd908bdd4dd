import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCatalogActions, useProduct } from '@/api/manage/catalog';
import { EditorScreen } from '@/components/manage/parts/editor-screen';
import { FormNumberField } from '@/components/manage/parts/fields';
import { RecordGate } from '@/components/manage/parts/record-gate';
import { NotFoundScreen } from '@/components/shared/not-found-screen';
import {
  buildEmptyProductValues,
  PRODUCT_CATEGORIES,
  type ProductFields,
  productSchema,
  type ProductValues,
  toProductValues,
} from '@/core/manage/product-form';
import { FormSwitch, FormTextField } from '@/ui/forms/form-fields';
import { focusNextField } from '@/ui/forms/return-key';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Section } from '@/ui/layout/section';
import { Card } from '@/ui/primitives/card';

import { SpecFields } from './spec-fields';

export function NewProductScreen(): ReactElement {
  const params = useLocalSearchParams<{ category: string }>();
  const category = PRODUCT_CATEGORIES.find((candidate) => candidate === params.category);
  const [id] = useState(randomUUID);

  if (category === undefined) return <NotFoundScreen />;
  return <ProductForm id={id} initialValues={buildEmptyProductValues(category)} />;
}

export function EditProductScreen(): ReactElement {
  const { formatInputNumber } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordGate query={useProduct(id)}>
      {(product) => (
        <ProductForm id={id} initialValues={toProductValues(product, formatInputNumber)} />
      )}
    </RecordGate>
  );
}

type ProductFormProps = { id: string; initialValues: ProductValues };

function ProductForm({ id, initialValues }: ProductFormProps): ReactElement {
  const { t } = useTranslation();
  const { saveProduct } = useCatalogActions();
  const form = useForm<ProductValues, unknown, ProductFields>({
    resolver: zodResolver(productSchema),
    defaultValues: initialValues,
    mode: 'onTouched',
  });
  const { control } = form;
  const { category } = initialValues;

  return (
    <EditorScreen
      title={t(`quotes.category.${category}`)}
      form={form}
      onSave={(fields) => saveProduct({ id, ...fields })}
      fieldsByCode={{ duplicate_product: 'model' }}
    >
      <FormTextField
        {...focusNextField(form, 'model')}
        control={control}
        name="brand"
        label={t('manage.products.fields.brand')}
        autoCorrect={false}
        isRequired
      />
      <FormTextField
        {...focusNextField(form, 'price_pln')}
        control={control}
        name="model"
        label={t('manage.products.fields.model')}
        autoCorrect={false}
        isRequired
      />
      <FormNumberField
        control={control}
        name="price_pln"
        label={t('manage.products.fields.price_pln')}
        hint={t('manage.products.priceHint')}
        unit="zł"
      />
      <Card>
        <FormSwitch
          control={control}
          name="active"
          label={t('manage.products.fields.active')}
          description={t('manage.products.activeHint')}
        />
      </Card>
      <Section title={t('manage.products.specs')}>
        <SpecFields control={control} category={category} />
      </Section>
    </EditorScreen>
  );
}
