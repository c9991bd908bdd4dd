import type { ReactElement } from 'react';

import type { PriceListChange, PriceListIssue } from '@/api/manage/price-list';
import { isSpecName, LABOR_TASKS, UFH_COMPONENTS } from '@/core/manage/product-form';
import { type Localizer, useLocalizer } from '@/ui/i18n/localizer';
import { Badge } from '@/ui/primitives/badge';
import { Card, Divider } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';
import { ValueRow } from '@/ui/primitives/value-row';

type FieldChange = PriceListChange['fields'][number];

const PRODUCT_COLUMNS = ['category', 'brand', 'model', 'price_pln', 'active', 'power_kw'] as const;

function getColumnLabel(column: string, { t }: Localizer): string {
  const name = isSpecName(column) ? column : PRODUCT_COLUMNS.find((known) => known === column);

  return name ? t(`manage.products.fields.${name}`) : column;
}

function formatText(text: string, { t }: Localizer): string {
  const task = LABOR_TASKS.find((known) => known === text);
  const component = UFH_COMPONENTS.find((known) => known === text);

  if (task) return t(`quotes.laborTask.${task}`);
  return component ? t(`quotes.ufhComponent.${component}`) : text;
}

function formatCell(column: string, value: FieldChange['new_value'], localizer: Localizer): string {
  const { t, formatMoney, formatNumber, formatQuantity } = localizer;

  if (value === null) return '–';
  if (typeof value === 'boolean') return t(value ? 'priceList.yes' : 'priceList.no');
  if (typeof value === 'string') return formatText(value, localizer);
  if (column === 'price_pln') return formatMoney(value);
  return column === 'power_kw' ? formatQuantity(value, 'kW', 3) : formatNumber(value, 3);
}

export function ChangeCard({ change }: { change: PriceListChange }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const fields = change.is_new
    ? change.fields.filter(({ column }) => column === 'price_pln')
    : change.fields;
  const rowLabel = t('priceList.row', { row: change.row });

  function describeOldValue({ column, old_value: value }: FieldChange): string {
    return t('priceList.was', { value: formatCell(column, value, localizer) });
  }

  return (
    <Card gap={10}>
      <ListRow
        title={`${change.brand} ${change.model}`}
        subtitle={`${rowLabel} · ${t(`quotes.category.${change.category}`)}`}
        value={change.is_new && <Badge label={t('priceList.new')} tone="success" />}
      />
      <Divider />
      {fields.map((field) => (
        <ValueRow
          key={field.column}
          label={getColumnLabel(field.column, localizer)}
          caption={change.is_new ? undefined : describeOldValue(field)}
          value={formatCell(field.column, field.new_value, localizer)}
        />
      ))}
    </Card>
  );
}

export function IssueCard({ issue }: { issue: PriceListIssue }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { code, row, column, value } = issue;
  const location = [
    row === null ? t('priceList.wholeFile') : t('priceList.row', { row }),
    column && getColumnLabel(column, localizer),
  ];

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="danger" />}
        title={location.filter(Boolean).join(' · ')}
        subtitle={t(`priceList.issues.${code}`, { replace: { value, column } })}
      />
    </Card>
  );
}
