import Constants from 'expo-constants';

import { expoServices } from '@/api/device/expo-services';
import { NativeDateTimePicker } from '@/components/device/date-time-picker';
import { NativeVideoPlayer } from '@/components/device/video-player';

import { StandInImageViewer } from '../image-viewer';
import type { Preview } from '../preview';
import { ExternalPdfViewer } from './pdf-viewer';

export function createExpoGoPreview(): Preview {
  return {
    appUrl: `http://${Constants.expoConfig?.hostUri}`,
    isAutomated: false,
    initialCredentials: null,
    services: expoServices,
    views: {
      DateTimePicker: NativeDateTimePicker,
      ImageViewer: StandInImageViewer,
      PdfViewer: ExternalPdfViewer,
      VideoPlayer: NativeVideoPlayer,
    },
  };
}
