import { createContext, use } from 'react';

import type { TokenStore } from './device/token-store';

/** Everything that depends on the deployment or the device. Each entry point provides its own. */
export interface ApiServices {
  /** The API's base URL, as returned by `parseApiUrl`. */
  apiUrl: string;
  tokenStore: TokenStore;
}

export const ServicesContext = createContext<ApiServices | null>(null);

export function useServices(): ApiServices {
  const services = use(ServicesContext);

  if (services === null) {
    throw new Error('useServices must be called inside ServicesContext');
  }

  return services;
}
