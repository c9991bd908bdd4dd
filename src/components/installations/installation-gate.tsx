import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useInstallation } from '@/api/installations/hooks';
import type { Installation } from '@/api/installations/queries';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';

type InstallationGateProps = {
  children: (installation: Installation, refresh: () => Promise<unknown>) => ReactElement;
};

/** Renders its screen with the installation that the route's `id` names, once that is known. */
export function InstallationGate({ children }: InstallationGateProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { installation, isLoading, error, refresh } = useInstallation(id);

  if (installation) return children(installation, refresh);
  return <PlaceholderScreen isLoading={isLoading} error={error} onRetry={refresh} />;
}
