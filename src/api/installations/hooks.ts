import { useQuery } from '@tanstack/react-query';

import { isErrorKind } from '@/api/http/api-error';
import { type PagedList, usePagedList } from '@/api/paged-list';
import { useProfile } from '@/api/profile/hooks';
import type { RecordState } from '@/api/record-state';
import { useAccount } from '@/api/session/account';

import {
  buildInstallationListQuery,
  buildInstallationQuery,
  findListedInstallation,
  type Installation,
} from './queries';

type InstallationResult = RecordState & {
  installation: Installation | null;
};

/** The user's own installations or, for staff, one customer's. Newest first. */
export function useInstallations(customerId?: string): PagedList<Installation> {
  const { client } = useAccount();
  const { is_email_verified } = useProfile();

  // An unverified account's list is empty, and caching that would outlast the verification.
  return usePagedList({
    ...buildInstallationListQuery(client, customerId),
    enabled: is_email_verified,
  });
}

/** Works offline for any installation that a stored list holds. */
export function useInstallation(id: string): InstallationResult {
  const { client, queryClient } = useAccount();
  const { data, error, isFetching, refetch } = useQuery({
    ...buildInstallationQuery(client, id),
    initialData: () => findListedInstallation(queryClient, id),
  });
  const installation = isErrorKind(error, 'refused') ? null : (data ?? null);

  return { installation, isLoading: !installation && isFetching, error, refresh: refetch };
}
