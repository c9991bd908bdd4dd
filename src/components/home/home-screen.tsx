import type { ReactElement } from 'react';

import { CustomerHomeScreen } from './customer-home-screen';

/** The first tab. */
export function HomeScreen(): ReactElement {
  return <CustomerHomeScreen />;
}
