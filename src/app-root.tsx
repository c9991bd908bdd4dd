/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type ApiServices, ServicesContext } from '@/api/services';
import { type DeviceViews, DeviceViewsContext } from '@/components/device/device-views';

const routeContext = require.context('./app', true, /\.tsx$/);

type AppRootProps = {
  services: ApiServices;
  views: DeviceViews;
};

export function AppRoot({ services, views }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <DeviceViewsContext value={views}>
        <ExpoRoot context={routeContext} />
      </DeviceViewsContext>
    </ServicesContext>
  );
}
