// Loaded with the page, worker included, so that a stored document also opens offline.
import { getDocument } from './vendor/pdf.min.mjs';
import './vendor/pdf.worker.min.mjs';

const RENDER_SCALE = 2;

/** Appends one canvas per page. Its label holds the page's text. */
export async function renderPdf(uri, container) {
  const response = await fetch(uri);
  const pdf = await getDocument({ data: await response.arrayBuffer() }).promise;

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const { items } = await page.getTextContent();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${pageNumber}: ${items.map((item) => item.str).join(' ')}`,
    });

    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    container.append(canvas);
  }
}
