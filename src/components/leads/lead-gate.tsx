import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useLead } from '@/api/leads/hooks';
import type { Lead } from '@/api/leads/queries';
import type { WithSync } from '@/api/outbox/pending-entities';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';

/** Renders its screen with the lead that the route's `id` names, once that is known. */
export function LeadGate({
  children,
}: {
  children: (lead: WithSync<Lead>) => ReactElement;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { lead, isLoading, error, refresh } = useLead(id);

  if (lead) return children(lead);
  return <PlaceholderScreen isLoading={isLoading} error={error} onRetry={refresh} />;
}
