import { writeFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { getButton } from '../support/locators';
import { printPdf, takeSharedPdf } from '../support/pdf';
import { createQuoteWithItems, listQuotes } from '../support/quotes';
import { createLead } from '../support/sales';
import { scene } from '../support/scene';
import { getDemoUser } from '../support/users';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots/pdf');

scene.skip(
  ({ theme, screenWidth }) => theme !== 'light' || screenWidth !== 390,
  'A PDF depends only on the language',
);

async function savePdf(page: Page, quoteId: string, name: string) {
  await page.goto(`/quotes/${quoteId}`);
  await getButton(page, 'PDF').click();
  const pdf = await printPdf(page, (await takeSharedPdf(page)).html);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.pdf`), pdf);
}

scene('demo quotes', async ({ openApp, language }) => {
  scene.slow();
  const user = await getDemoUser('sales');
  const page = await openApp({ user });
  await page.getByRole('tablist').waitFor();

  for (const [index, quote] of (await listQuotes(user)).entries()) {
    await savePdf(page, quote.id, `${language}-demo-${index}-${quote.type}`);
  }
});

scene('1 item and 40 items', async ({ createUser, openApp, language }) => {
  const user = await createUser({ role: 'sales' });
  const lead = await createLead(user, { name: 'Zażółć & <Syn>' });
  const page = await openApp({ user });
  await page.getByRole('tablist').waitFor();

  for (const itemCount of [1, 40]) {
    const quote = await createQuoteWithItems(user, itemCount, lead.id);
    await savePdf(page, quote.id, `${language}-items-${itemCount}`);
  }
});
