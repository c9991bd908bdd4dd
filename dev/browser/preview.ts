import { expoDocumentPicker } from '@/api/device/document-picker';

import { StandInImageViewer } from '../image-viewer';
import type { Preview } from '../preview';
import { BrowserDateTimePicker } from './date-time-picker';
import { openBrowserFileStore } from './file-store';
import { browserFileUploader } from './file-uploader';
import { browserMediaPicker } from './media-picker';
import { browserPdfExporter } from './pdf-exporter';
import { BrowserPdfViewer } from './pdf-viewer';
import { browserShareSheet } from './share-sheet';
import { browserTokenStore } from './token-store';
import { BrowserVideoPlayer } from './video-player';

export function createBrowserPreview(): Preview {
  return {
    appUrl: window.location.origin,
    services: {
      tokenStore: browserTokenStore,
      openFileStore: openBrowserFileStore,
      fileUploader: browserFileUploader,
      mediaPicker: browserMediaPicker,
      documentPicker: expoDocumentPicker,
      pdfExporter: browserPdfExporter,
      shareSheet: browserShareSheet,
    },
    views: {
      DateTimePicker: BrowserDateTimePicker,
      ImageViewer: StandInImageViewer,
      PdfViewer: BrowserPdfViewer,
      VideoPlayer: BrowserVideoPlayer,
    },
  };
}
