import { expoDocumentPicker } from '@/api/device/document-picker';

import { StandInImageViewer } from '../image-viewer';
import type { Preview } from '../preview';
import type { Credentials } from '../sign-in';
import { BrowserDateTimePicker } from './date-time-picker';
import { openBrowserFileStore } from './file-store';
import { browserFileUploader } from './file-uploader';
import { browserMediaPicker } from './media-picker';
import { browserPdfExporter } from './pdf-exporter';
import { BrowserPdfViewer } from './pdf-viewer';
import { browserShareSheet } from './share-sheet';
import { CREDENTIALS_STORAGE_KEY } from './test-hooks';
import { browserTokenStore } from './token-store';
import { BrowserVideoPlayer } from './video-player';

function takeInitialCredentials(): Credentials | null {
  const text = localStorage.getItem(CREDENTIALS_STORAGE_KEY);

  localStorage.removeItem(CREDENTIALS_STORAGE_KEY);

  return text === null ? null : JSON.parse(text);
}

export function createBrowserPreview(): Preview {
  return {
    appUrl: window.location.origin,
    isAutomated: navigator.webdriver,
    initialCredentials: takeInitialCredentials(),
    services: {
      tokenStore: browserTokenStore,
      openFileStore: openBrowserFileStore,
      fileUploader: browserFileUploader,
      mediaPicker: browserMediaPicker,
      documentPicker: expoDocumentPicker,
      pdfExporter: browserPdfExporter,
      shareSheet: browserShareSheet,
      setNativeAppearance: (appearance) => {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
    views: {
      DateTimePicker: BrowserDateTimePicker,
      ImageViewer: StandInImageViewer,
      PdfViewer: BrowserPdfViewer,
      VideoPlayer: BrowserVideoPlayer,
    },
  };
}
