import type { DeviceServices } from '@/api/device/expo-services';
import type { DeviceViews } from '@/components/device/device-views';

import type { Credentials } from './sign-in';

/** What differs between the two places where the dev entry runs: a browser and Expo Go. */
export type Preview = {
  /** The address that the app was loaded from. */
  appUrl: string;
  /** Whether a test drives the app, in which case the quick sign-in is hidden. */
  isAutomated: boolean;
  /** The account to sign in before the first screen. */
  initialCredentials: Credentials | null;
  services: DeviceServices;
  views: DeviceViews;
};
