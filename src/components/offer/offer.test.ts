import { toSafeFileName } from '@/api/device/local-file';
import { calculateQuote } from '@/core/quotes/calculate-quote';
import { buildContext } from '@/core/testing/catalog';
import { buildHeatingInputs, buildHeatPumpInputs } from '@/core/testing/inputs';
import { localizers } from '@/ui/i18n/localizer';

import { buildOfferFileName, type Offer } from './offer';
import { buildOfferHtml } from './offer-html';
import { buildOfferText } from './offer-text';

function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    snapshot: calculateQuote({ type: 'heat_pump', inputs: buildHeatPumpInputs() }, buildContext()),
    recipient: null,
    salesperson: null,
    company: null,
    ...overrides,
  };
}

test('prints markup in any name as text', () => {
  const name = '<img src=x>';
  const inputs = buildHeatingInputs({ rooms: [{ name, area_m2: 20, emitter: 'radiators' }] });
  const offer = buildOffer({
    snapshot: calculateQuote({ type: 'heating', inputs }, buildContext()),
    recipient: { name, city: name },
    salesperson: { full_name: name, phone: '600100300', email: name },
  });

  const source = buildOfferHtml(offer, localizers.en, []);

  expect(source).not.toContain('<img');
  expect(source).toContain('<b>&lt;img src=x&gt;</b>');
});

test('keeps the date in the file name when the recipient has a long name', () => {
  const name = 'Przedsiębiorstwo Handlowo-Usługowe Zażółć i Synowie';

  const fileName = buildOfferFileName(
    buildOffer({ recipient: { name, city: null } }),
    localizers.pl,
  );

  expect(toSafeFileName(fileName)).toBe(
    'Wycena Pompa ciepła Przedsiębiorstwo Handlowo- 2027-01-10.pdf',
  );
});

test('summarises an individual design without a price', () => {
  const inputs = buildHeatPumpInputs({ heated_area_m2: 2000, building_standard: 'old' });
  const snapshot = calculateQuote({ type: 'heat_pump', inputs }, buildContext());

  const lines = buildOfferText(buildOffer({ snapshot }), localizers.en).split('\n');

  expect(lines.slice(0, 3)).toEqual([
    'Heat pump · 241.0\u00A0kW · 2,000\u00A0m²',
    'This needs an individual design',
    '',
  ]);
});
