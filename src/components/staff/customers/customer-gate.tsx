import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isErrorKind } from '@/api/http/api-error';
import { type Customer, useCustomer } from '@/api/staff/customers';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';

/** Renders its screen with the customer that the route's `customerId` names, once that is known. */
export function CustomerGate({
  children,
}: {
  children: (customer: Customer) => ReactElement;
}): ReactElement {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const { data, isFetching, error, refetch } = useCustomer(customerId);

  // A refusal means that the account was deleted, so the cached copy is void.
  if (data && !isErrorKind(error, 'refused')) return children(data);
  return <PlaceholderScreen isLoading={isFetching} error={error} onRetry={refetch} />;
}
