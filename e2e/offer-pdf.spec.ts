import type { Page } from '@playwright/test';

import type { QuoteRequest } from '@/core/quotes/types';
import {
  buildAcInputs,
  buildHeatingInputs,
  buildHeatPumpInputs,
  buildPvInputs,
} from '@/core/testing/inputs';

import { goOffline } from './support/device';
import { getButton, getVisibleText } from './support/locators';
import { printPdf, readPdfPages, takeSharedPdf } from './support/pdf';
import { createQuote, createQuoteWithItems } from './support/quotes';
import { createLead } from './support/sales';
import { takeSharedItem } from './support/stand-ins';
import { waitForStoredCatalog } from './support/storage';
import { expect, test } from './support/test';

async function exportPages(page: Page) {
  await getButton(page, 'PDF').click();

  return readPdfPages(await printPdf(page, (await takeSharedPdf(page)).html));
}

test('a quote assigned to a lead is shared as a PDF with the lead and the items', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ role: 'sales', full_name: 'Marek Wiśniewski' });
  await createLead(user, { name: 'Zażółć & <Syn>' });
  const quote = await createQuote(user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });

  await getButton(page, 'Assign to lead').click();
  await page.getByRole('radio', { name: /Zażółć/ }).click();
  await getButton(page, 'PDF').click();

  const { name, html } = await takeSharedPdf(page);
  const text = (await readPdfPages(await printPdf(page, html))).join(' ');
  expect(name).toBe(`Quote Heat pump Zażółć & <Syn> ${quote.snapshot.calculated_on}.pdf`);
  expect(text).toContain('Prepared for Zażółć & <Syn> Łódź');
  expect(text).toContain('Your adviser Marek Wiśniewski');
  expect(text).toContain('Hot water tank, 200 l');
});

test('the totals in the PDF equal those on the screen', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: `/quotes/${(await createQuote(user)).id}` });

  const text = (await exportPages(page)).join(' ');

  for (const label of ['Gross, with VAT', 'Your cost after subsidy']) {
    const row = await page.getByText(label, { exact: true }).last().locator('../..').innerText();
    expect(row).toMatch(/\d\szł$/);
    expect(text).toContain(row.replace(/\s+/g, ' '));
  }
});

test('a PDF of one item has no empty page', async ({ createUser, openApp }) => {
  const user = await createUser();
  const quote = await createQuoteWithItems(user, 1);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });

  const pages = await exportPages(page);

  expect(pages).toEqual([expect.stringContaining('Room 1 ')]);
});

test('a PDF of 40 items splits no row and has no empty page', async ({ createUser, openApp }) => {
  const user = await createUser();
  const quote = await createQuoteWithItems(user, 40);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });

  const pages = await exportPages(page);

  const wholeRowPattern = /(\d+) Purmo [^·]+ Room \1 · Radiator 500 zł/g;
  expect(pages.flatMap((text) => text.match(wholeRowPattern) ?? [])).toHaveLength(40);
  expect(pages).not.toContain('');
});

test('the PDF is made offline, with its fonts inlined and no external resource', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user, path: `/quotes/${(await createQuote(user)).id}` });
  await getButton(page, 'PDF').waitFor();
  await waitForStoredCatalog(page);
  await goOffline(page);

  await getButton(page, 'PDF').click();

  const { html } = await takeSharedPdf(page);
  expect(html.match(/(src=|href=|@import|url\()[^,]*/g)).toEqual([
    'url(data:font/ttf;base64',
    'url(data:font/ttf;base64',
  ]);
  expect((await printPdf(page, html)).toString('latin1')).toContain('PlusJakartaSans-Bold');
});

const REQUESTS: [string, QuoteRequest, string][] = [
  ['solar', { type: 'pv', inputs: buildPvInputs() }, 'Twoja energia w ciągu roku'],
  ['air conditioning', { type: 'ac', inputs: buildAcInputs([20, 15]) }, 'Koszt sezonu'],
  ['heating', { type: 'heating', inputs: buildHeatingInputs() }, 'Living room'],
  [
    'combined',
    { type: 'pv', inputs: buildPvInputs({ heat_pump: buildHeatPumpInputs() }) },
    'Razem po dotacjach',
  ],
  [
    'individual design',
    { type: 'heat_pump', inputs: buildHeatPumpInputs({ heated_area_m2: 2000 }) },
    'Potrzebny jest indywidualny projekt',
  ],
];

for (const [kind, request, expectedText] of REQUESTS) {
  test(`the ${kind} PDF is in the language of the app`, async ({ createUser, openApp }) => {
    const user = await createUser({ language: 'pl' });
    const quote = await createQuote(user, { request });
    const page = await openApp({ user, language: 'pl', path: `/quotes/${quote.id}` });

    const text = (await exportPages(page)).join(' ');

    expect(text).toContain(expectedText);
    expect(text).toContain('To szacunek według cennika');
  });
}

test('a quote is shared as a short text', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: `/quotes/${(await createQuote(user)).id}` });

  await getButton(page, 'Share the quote').click();
  await getVisibleText(page, 'Short summary').click();

  expect(await takeSharedItem(page)).toEqual({
    kind: 'text',
    text: expect.stringMatching(/^Heat pump · 11\.5.kW · 150.m²\nGross, with VAT: /),
  });
});
