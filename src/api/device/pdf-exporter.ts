import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { prepareExportFile } from './export-files';
import type { LocalFile } from './local-file';

export type PdfRequest = {
  /** Must inline every asset, since iOS loads no local file while printing. */
  html: string;
  /** The file name, with its extension. */
  name: string;
  /** The page margin on iOS. Android reads it from the HTML's `@page` rule. */
  marginPoints: number;
};

export type PdfExporter = {
  /** Prints HTML to an A4 file. */
  exportPdf(request: PdfRequest): Promise<LocalFile>;
  /** Reads a bundled font or image, given as its imported module, for a `data:` URI. */
  readAssetBase64(assetModule: number): Promise<string>;
};

const A4_POINTS = { width: 595, height: 842 };

export const expoPdfExporter: PdfExporter = {
  async exportPdf({ html, name, marginPoints }) {
    const { uri } = await printToFileAsync({
      ...A4_POINTS,
      html,
      margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
      // Android would otherwise scale the text by the user's font size setting.
      textZoom: 100,
    });
    const file = prepareExportFile(name);

    await new File(uri).move(file, { overwrite: true });

    return { uri: file.uri, name, mimeType: 'application/pdf', sizeBytes: file.size };
  },

  async readAssetBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();

    if (asset.localUri === null) {
      throw new Error(`Asset "${asset.name}" has no local file`);
    }

    return new File(asset.localUri).base64();
  },
};
