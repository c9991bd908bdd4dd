import { createContext, use } from 'react';

import type { DocumentPicker } from './device/document-picker';
import type { FileStore } from './device/file-store';
import type { FileUploader } from './device/file-uploader';
import type { MediaPicker } from './device/media-picker';
import type { SetNativeAppearance } from './device/native-appearance';
import type { PdfExporter } from './device/pdf-exporter';
import type { PushService } from './device/push-service';
import type { ShareSheet } from './device/share-sheet';
import type { TokenStore } from './device/token-store';

/** Everything that depends on the deployment or the device. Each entry point provides its own. */
export type ApiServices = {
  /** The API's base URL, as returned by `parseApiUrl`. */
  apiUrl: string;
  tokenStore: TokenStore;
  openFileStore(accountId: string): FileStore;
  fileUploader: FileUploader;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  pdfExporter: PdfExporter;
  shareSheet: ShareSheet;
  pushService: PushService;
  setNativeAppearance: SetNativeAppearance;
};

export const ServicesContext = createContext<ApiServices | null>(null);

export function useServices(): ApiServices {
  const services = use(ServicesContext);

  if (services === null) {
    throw new Error('useServices must be called inside ServicesContext');
  }

  return services;
}
