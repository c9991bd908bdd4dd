import { listAssumptions } from '@/components/quotes/texts/assumptions';
import { describeItem } from '@/components/quotes/texts/items';
import { describeAcRooms, describeHeatingRooms } from '@/components/quotes/texts/rooms';
import { describeRejection, describeSubsidyTerms } from '@/components/quotes/texts/subsidies';
import {
  describeCombinedInvestment,
  describeTaxRelief,
  listTotals,
  type ValueText,
} from '@/components/quotes/texts/totals';
import type { CombinedInvestment, QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

import { html, type Markup } from './markup';

// A list of this length fits on one page with its totals, so it is not split.
const MAX_UNBROKEN_ITEM_COUNT = 7;

function renderRow({ label, value, caption, valueColor, isTotal }: ValueText): Markup {
  return html`<tr class="${isTotal && 'total'}">
    <td>${label}${caption && html`<p class="caption">${caption}</p>`}</td>
    <td class="number value ${valueColor}">${value}</td>
  </tr>`;
}

function renderTable(rows: ValueText[]): Markup {
  return html`<table>
    ${rows.map(renderRow)}
  </table>`;
}

function renderTwoTables(left: ValueText[], right: ValueText[]): Markup {
  return html`<div class="row columns halves">
    <div>${renderTable(left)}</div>
    <div>${renderTable(right)}</div>
  </div>`;
}

/** A section that stays on one page, with short rows in two columns. */
function renderTwoColumnSection(title: string, rows: ValueText[]): Markup {
  const leftCount = Math.ceil(rows.length / 2);

  return html`<section class="unbroken">
    <h2>${title}</h2>
    ${renderTwoTables(rows.slice(0, leftCount), rows.slice(leftCount))}
  </section>`;
}

export function renderEquipment(snapshot: QuoteSnapshot, localizer: Localizer): Markup {
  const { t, formatMoney } = localizer;
  const taxRelief = describeTaxRelief(snapshot, localizer);

  const rows = snapshot.items.map((item, index) => {
    const { title, caption } = describeItem(item, localizer);

    return html`<tr>
      <td class="index textMuted">${index + 1}</td>
      <td><b>${title}</b>${caption && html`<p class="caption">${caption}</p>`}</td>
      <td class="number value">${formatMoney(item.total_pln)}</td>
    </tr>`;
  });

  return html`<section class="${rows.length <= MAX_UNBROKEN_ITEM_COUNT && 'unbroken'}">
    <h2>${t('result.equipment.title')}</h2>
    <table>
      <thead>
        <tr>
          <th colspan="2">${t('offer.item')}</th>
          <th class="number">${t('offer.amount')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    <div class="card totals unbroken">
      ${renderTable([...listTotals(snapshot, localizer), ...(taxRelief ? [taxRelief] : [])])}
    </div>
  </section>`;
}

export function renderCombinedInvestment(
  pv: QuoteSnapshot,
  combined: CombinedInvestment,
  localizer: Localizer,
): Markup {
  const { parts, totals } = describeCombinedInvestment(pv, combined, localizer);

  return html`<div class="card stacked unbroken">
    <h2>${localizer.t('result.combined.title')}</h2>
    ${renderTwoTables(parts, totals)}
  </div>`;
}

export function renderRooms(snapshot: QuoteSnapshot, localizer: Localizer): Markup | null {
  const title = localizer.t('result.rooms.title');

  if (snapshot.type === 'ac' && snapshot.details) {
    return renderTwoColumnSection(title, describeAcRooms(snapshot.details, localizer));
  }
  if (snapshot.type === 'heating' && snapshot.details) {
    return renderTwoColumnSection(title, describeHeatingRooms(snapshot.details, localizer));
  }
  return null;
}

export function renderSubsidies(snapshot: QuoteSnapshot, localizer: Localizer): Markup | null {
  const { t, language, formatMoney } = localizer;

  const rows: ValueText[] = [
    ...snapshot.subsidies.map((subsidy): ValueText => ({
      label: subsidy.name,
      caption: [describeSubsidyTerms(subsidy, localizer), subsidy.conditions?.[language]]
        .filter(Boolean)
        .join('. '),
      value: formatMoney(-subsidy.amount_pln),
      valueColor: 'success',
      isTotal: true,
    })),
    ...snapshot.rejected_subsidies.map((rejection): ValueText => ({
      label: rejection.name,
      caption: describeRejection(rejection, localizer),
      value: '–',
      valueColor: 'textMuted',
    })),
  ];

  if (rows.length === 0) return null;

  return html`<section class="unbroken">
    <h2>${t('result.subsidies.title')}</h2>
    ${renderTable(rows)}
  </section>`;
}

export function renderAssumptions(snapshot: QuoteSnapshot, localizer: Localizer): Markup {
  return renderTwoColumnSection(
    localizer.t('result.assumptions.title'),
    listAssumptions(snapshot, localizer),
  );
}
