import { getHouseEquipment } from '@/components/quotes/quote-visuals';
import { describeAnnualFigure, describePayback } from '@/components/quotes/texts/key-figures';
import { summarizeSystem } from '@/components/quotes/texts/summary';
import { describeCost } from '@/components/quotes/texts/totals';
import type { IndividualDesignReason, QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';
import { buildHouseSvg } from '@/ui/illustrations/svg/house';
import { logoSvg } from '@/ui/illustrations/svg/logo';

import { html, Markup } from './markup';
import { BRAND_NAME, type Offer } from './offer';

export function renderHeader(snapshot: QuoteSnapshot, { t, formatDate }: Localizer): Markup {
  return html`<header class="row">
    <div class="logo">${new Markup(logoSvg)}</div>
    <b class="brand">${BRAND_NAME}</b>
    <div class="date">
      <b>${t('offer.title')}</b>
      <p class="caption">${formatDate(snapshot.calculated_on)}</p>
    </div>
  </header>`;
}

function renderCost(snapshot: QuoteSnapshot, localizer: Localizer): Markup {
  const { label, value, gross, subsidy } = describeCost(snapshot, localizer);

  return html`<p class="muted lead-in">${label} · ${localizer.t('result.hero.installed')}</p>
    <b class="cost">${value}</b>
    ${
      subsidy &&
      html`<div class="share-bar">
          ${snapshot.net_pln > 0 && html`<div style="flex: ${snapshot.net_pln}"></div>`}
          <div class="subsidy" style="flex: ${snapshot.subsidy_pln}"></div>
        </div>
        <div class="row">
          <p class="muted">${gross}</p>
          <b class="accent">${subsidy}</b>
        </div>`
    }`;
}

function renderIndividualDesign(reason: IndividualDesignReason, { t }: Localizer): Markup {
  return html`<h2 class="accent lead-in">${t('result.individualDesign.title')}</h2>
    <p>
      ${t(`result.individualDesign.reason.${reason}`)} ${t('result.individualDesign.nextStep')}
    </p>`;
}

export function renderHero(snapshot: QuoteSnapshot, localizer: Localizer): Markup {
  const reason = snapshot.individual_design_reason;

  return html`<div class="hero row">
    <div class="text">
      <h1>${localizer.t(`quotes.type.${snapshot.type}.resultTitle`)}</h1>
      <p class="muted">${summarizeSystem(snapshot, localizer)}</p>
      ${reason ? renderIndividualDesign(reason, localizer) : renderCost(snapshot, localizer)}
    </div>
    <div class="house">${new Markup(buildHouseSvg(getHouseEquipment(snapshot)))}</div>
  </div>`;
}

function renderParty(label: string, name: string, lines: (string | null)[]): Markup {
  return html`<div>
    <p class="caption">${label}</p>
    <b>${name}</b>
    ${lines.map((line) => line && html`<p class="caption">${line}</p>`)}
  </div>`;
}

export function renderParties(offer: Offer, { t, formatPhone }: Localizer): Markup {
  const { recipient, salesperson, company } = offer;

  const parties = [
    recipient && renderParty(t('offer.preparedFor'), recipient.name, [recipient.city]),
    salesperson &&
      renderParty(t('offer.salesperson'), salesperson.full_name, [
        formatPhone(salesperson.phone),
        salesperson.email,
      ]),
    company &&
      renderParty(t('offer.company'), company.name, [
        company.address,
        t('offer.taxId', { taxId: company.tax_id }),
        `${formatPhone(company.phone)} · ${company.email}`,
      ]),
  ];

  return html`<div class="parties row columns">${parties}</div>`;
}

export function renderKeyFigures(snapshot: QuoteSnapshot, localizer: Localizer): Markup {
  const { t, formatQuantity } = localizer;
  const figures = [describeAnnualFigure(snapshot, localizer), describePayback(snapshot, localizer)];

  if (snapshot.co2_avoided_kg > 0) {
    figures.push({
      label: t('offer.co2Avoided'),
      value: formatQuantity(snapshot.co2_avoided_kg, 'kg'),
      caption: t('offer.perYear'),
    });
  }

  const cards = figures.map(
    ({ label, value, caption, color }) =>
      html`<div class="card">
        <p class="caption">${label}</p>
        <p class="figure ${color}">${value}</p>
        <p class="caption">${caption}</p>
      </div>`,
  );

  return html`<div class="row columns unbroken">${cards}</div>`;
}
