import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { parseApiUrl } from '@/api/api-url';
import { secureTokenStore } from '@/api/device/token-store';
import type { ApiServices } from '@/api/services';
import { AppRoot } from '@/app-root';

const services: ApiServices = {
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  tokenStore: secureTokenStore,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
