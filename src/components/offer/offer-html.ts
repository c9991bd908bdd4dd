import { listWarnings } from '@/components/quotes/texts/notes';
import type { QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

import { html, type Markup } from './markup';
import { describeDisclaimer, describeSystem, type Offer } from './offer';
import { renderBalanceChart, renderEnergyChart } from './offer-charts';
import { renderHeader, renderHero, renderKeyFigures, renderParties } from './offer-cover';
import { buildOfferStyles, type OfferFont } from './offer-styles';
import {
  renderAssumptions,
  renderCombinedInvestment,
  renderEquipment,
  renderRooms,
  renderSubsidies,
} from './offer-tables';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

function renderPricedSections(snapshot: QuoteSnapshot, localizer: Localizer): Markup {
  const pvDetails = snapshot.type === 'pv' ? snapshot.details : null;

  // A subsidy that applies is good news for the first page; the reasons for none come last.
  const sections = [
    renderKeyFigures(snapshot, localizer),
    listWarnings(snapshot, localizer).map(
      (warning) => html`<p class="card warning stacked unbroken">${warning}</p>`,
    ),
    pvDetails?.combined && renderCombinedInvestment(snapshot, pvDetails.combined, localizer),
    renderBalanceChart(snapshot, localizer),
    pvDetails && renderEnergyChart(pvDetails, localizer),
    snapshot.subsidies.length > 0 && renderSubsidies(snapshot, localizer),
    renderEquipment(snapshot, localizer),
    renderRooms(snapshot, localizer),
    snapshot.subsidies.length === 0 && renderSubsidies(snapshot, localizer),
  ];

  return html`${sections}`;
}

/** The whole A4 document. It refers to no file or address. */
export function buildOfferHtml(offer: Offer, localizer: Localizer, fonts: OfferFont[]): string {
  const { snapshot } = offer;

  return html`<!doctype html>
    <html lang="${localizer.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${describeSystem(snapshot, localizer)}</title>
        ${buildOfferStyles(fonts)}
      </head>
      <body>
        ${renderHeader(snapshot, localizer)} ${renderHero(snapshot, localizer)}
        ${renderParties(offer, localizer)}
        ${!snapshot.individual_design_reason && renderPricedSections(snapshot, localizer)}
        <div class="unbroken">
          ${renderAssumptions(snapshot, localizer)}
          <footer class="card caption">${describeDisclaimer(snapshot, localizer)}</footer>
        </div>
      </body>
    </html>`.source;
}
