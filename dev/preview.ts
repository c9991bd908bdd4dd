import type { DeviceServices } from '@/api/device/expo-services';
import type { DeviceViews } from '@/components/device/device-views';

/** What differs between the two places where the dev entry runs: a browser and Expo Go. */
export interface Preview {
  /** The address that the app was loaded from. */
  appUrl: string;
  services: DeviceServices;
  views: DeviceViews;
}
