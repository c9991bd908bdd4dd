/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type ApiServices, ServicesContext } from '@/api/services';

const routeContext = require.context('./app', true, /\.tsx$/);

interface AppRootProps {
  services: ApiServices;
}

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
