import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { readData } from '@/api/http/client';
import { buildSaveChange } from '@/api/outbox/resource';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';

import { languageResource } from './outbox-resource';
import { buildProfileQuery, type Profile, PROFILE_KEY } from './queries';

export type PasswordChange = components['schemas']['PasswordChange'];
type ProfileUpdate = components['schemas']['ProfileUpdate'];

/** The signed-in user's profile. It is always available, offline too. */
export function useProfile(): Profile {
  const { client, initialProfile } = useAccount();

  return useQuery(buildProfileQuery(client)).data ?? initialProfile;
}

export function useSaveLanguage(): (language: Profile['language']) => Promise<void> {
  const { id, outbox } = useAccount();

  return (language) =>
    outbox.enqueue(buildSaveChange(languageResource, 'update', id, { language }));
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  const { client, queryClient } = useAccount();

  return useMutation({
    mutationFn: (body) => readData(client.PATCH('/me', { body })),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
    // Sends quick changes one at a time, so that the last answer is the current profile.
    scope: { id: 'profile' },
  });
}

export function useSetPassword(): (change: PasswordChange) => Promise<void> {
  const { client, queryClient } = useAccount();

  return async (body) => {
    await client.PUT('/me/password', { body });
    void queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
  };
}

export function useResendVerification(): UseMutationResult<unknown, Error, void> {
  const { client } = useAccount();

  return useMutation({ mutationFn: () => client.POST('/me/verification') });
}
