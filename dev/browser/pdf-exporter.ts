import { Asset } from 'expo-asset';

import type { PdfExporter } from '@/api/device/pdf-exporter';

import { readBlob, toLocalFile } from './blobs';

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();

    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A page cannot print to a file, so the "PDF" holds the HTML and the share dialog prints it. */
export const browserPdfExporter: PdfExporter = {
  async exportPdf({ html, name }) {
    const blob = new Blob([html], { type: 'text/html;charset=utf-8' });

    return toLocalFile(blob, name, 'application/pdf');
  },

  async readAssetBase64(assetModule) {
    const dataUrl = await readDataUrl(await readBlob(Asset.fromModule(assetModule).uri));

    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },
};
