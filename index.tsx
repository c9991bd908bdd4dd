import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { parseApiUrl } from '@/api/api-url';
import { expoServices } from '@/api/device/expo-services';
import { createExpoPushService } from '@/api/device/push-service';
import type { ApiServices } from '@/api/services';
import { AppRoot } from '@/app-root';
import { NativeDateTimePicker } from '@/components/device/date-time-picker';
import type { DeviceViews } from '@/components/device/device-views';
import { NativeImageViewer } from '@/components/device/image-viewer';
import { NativePdfViewer } from '@/components/device/pdf-viewer';
import { NativeVideoPlayer } from '@/components/device/video-player';

const services: ApiServices = {
  ...expoServices,
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  pushService: createExpoPushService(),
};

const views: DeviceViews = {
  DateTimePicker: NativeDateTimePicker,
  ImageViewer: NativeImageViewer,
  PdfViewer: NativePdfViewer,
  VideoPlayer: NativeVideoPlayer,
};

function App(): ReactElement {
  return <AppRoot services={services} views={views} />;
}

registerRootComponent(App);
