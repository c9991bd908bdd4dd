import type { ShareSheet } from '@/api/device/share-sheet';

import { readBlob } from './blobs';
import type { SharedItem } from './test-hooks';

const A4_WIDTH_PIXELS = 794;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Records the item and shows it in a dialog. Resolves when the dialog closes, as on a phone. */
function showShareDialog(item: SharedItem, content: HTMLElement[]): Promise<void> {
  const dialog = createElement('dialog', { ariaLabel: 'Share sheet', className: 'share-sheet' });
  const closeButton = createElement('button', {
    textContent: 'Close',
    onclick: () => dialog.close(),
  });

  window.sharedItems = [...(window.sharedItems ?? []), item];
  dialog.append(...content, closeButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

function createPrintPreview(html: string): HTMLElement[] {
  const frame = createElement('iframe', { title: 'Document preview', srcdoc: html });
  const printButton = createElement('button', {
    textContent: 'Save as PDF',
    onclick: () => frame.contentWindow?.print(),
  });

  frame.style.zoom = String(Math.min(1, (window.innerWidth - 32) / A4_WIDTH_PIXELS));

  return [frame, printButton];
}

export const browserShareSheet: ShareSheet = {
  async shareFile({ uri, name, mimeType, sizeBytes }) {
    const blob = await readBlob(uri);
    const text = /^(text\/|application\/json)/.test(blob.type) ? await blob.text() : null;
    const isPdfExport = text !== null && mimeType === 'application/pdf';
    const actions = isPdfExport
      ? createPrintPreview(text)
      : [createElement('a', { textContent: 'Download', href: uri, download: name })];

    await showShareDialog({ kind: 'file', name, mimeType, sizeBytes, text }, [
      createElement('p', { textContent: name }),
      ...actions,
    ]);
  },

  shareText: (text) =>
    showShareDialog({ kind: 'text', text }, [createElement('p', { textContent: text })]),
};
