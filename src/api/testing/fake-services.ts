import { openExpoFileStore } from '@/api/device/file-store';
import type { TokenStore } from '@/api/device/token-store';
import type { ApiServices } from '@/api/services';

function createMemoryTokenStore(): TokenStore {
  let storedValue: string | null = null;

  return {
    read: async () => storedValue,
    write: async (value) => {
      storedValue = value;
    },
    clear: async () => {
      storedValue = null;
    },
  };
}

/** The file store is the real adapter on the preset's in-memory file system; the rest are mocks. */
export function createFakeServices(overrides: Partial<ApiServices> = {}): ApiServices {
  return {
    apiUrl: 'https://api.example.com',
    tokenStore: createMemoryTokenStore(),
    openFileStore: openExpoFileStore,
    fileUploader: { uploadFile: jest.fn() },
    mediaPicker: { takePhoto: jest.fn(), recordVideo: jest.fn(), pickFromLibrary: jest.fn() },
    documentPicker: { pickDocument: jest.fn() },
    pdfExporter: { exportPdf: jest.fn(), readAssetBase64: jest.fn(async () => '') },
    shareSheet: { shareFile: jest.fn(), shareText: jest.fn() },
    pushService: {
      platform: 'ios',
      register: jest.fn(async () => 'push-token'),
      onNotification: jest.fn(() => jest.fn()),
      onNotificationTap: jest.fn(() => jest.fn()),
    },
    setNativeAppearance: jest.fn(),
    ...overrides,
  };
}
