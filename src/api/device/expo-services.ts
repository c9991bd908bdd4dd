import type { ApiServices } from '@/api/services';

import { expoDocumentPicker } from './document-picker';
import { openExpoFileStore } from './file-store';
import { expoFileUploader } from './file-uploader';
import { expoMediaPicker } from './media-picker';
import { setNativeAppearance } from './native-appearance';
import { expoPdfExporter } from './pdf-exporter';
import { systemShareSheet } from './share-sheet';
import { secureTokenStore } from './token-store';

export type DeviceServices = Omit<ApiServices, 'apiUrl' | 'pushService'>;

/** The adapters that every phone build uses. Push is separate: it needs native credentials. */
export const expoServices: DeviceServices = {
  tokenStore: secureTokenStore,
  openFileStore: openExpoFileStore,
  fileUploader: expoFileUploader,
  mediaPicker: expoMediaPicker,
  documentPicker: expoDocumentPicker,
  pdfExporter: expoPdfExporter,
  shareSheet: systemShareSheet,
  setNativeAppearance,
};
