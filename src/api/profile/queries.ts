import type { UseQueryOptions } from '@tanstack/react-query';

import { PINNED } from '@/api/cache/persistence';
import { type ApiClient, readData } from '@/api/http/client';
import type { components } from '@/api/schema';

export type Profile = components['schemas']['OwnProfile'];

export const PROFILE_KEY = ['profile'];

export function buildProfileQuery(client: ApiClient): UseQueryOptions<Profile> {
  return { ...PINNED, queryKey: PROFILE_KEY, queryFn: () => readData(client.GET('/me')) };
}
