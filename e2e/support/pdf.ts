import type { Page } from '@playwright/test';

import { takeSharedItem } from './stand-ins';

/** Waits for the share sheet, and returns the name and the HTML of the PDF in it. */
export async function takeSharedPdf(page: Page): Promise<{ name: string; html: string }> {
  const item = await takeSharedItem(page);

  if (item?.kind !== 'file' || item.mimeType !== 'application/pdf' || item.text === null) {
    throw new Error(`Expected a shared PDF, received an item of kind "${item?.kind}"`);
  }

  return { name: item.name, html: item.text };
}

/** Prints `html` with Chromium, which is also the engine of Android's print service. */
export async function printPdf(page: Page, html: string): Promise<Buffer> {
  const printPage = await page.context().newPage();

  await printPage.setContent(html);
  await printPage.evaluate(() => document.fonts.ready);

  return printPage.pdf({ preferCSSPageSize: true });
}

/** Returns the text of each page, with every run of whitespace as one space. */
export async function readPdfPages(pdf: Buffer): Promise<string[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pageTexts: string[] = [];

  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    const texts = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));

    pageTexts.push(texts.join('').replace(/\s+/g, ' ').trim());
  }

  return pageTexts;
}
