import { readData } from '@/api/http/client';
import type { OutboxResource } from '@/api/outbox/resource';

import { type Profile, PROFILE_KEY } from './queries';

/** The language of the account's mail and push notifications. */
export const languageResource: OutboxResource<Pick<Profile, 'language'>> = {
  name: 'language',

  async sendUpdate({ client, queryClient }, _accountId, body) {
    queryClient.setQueryData(PROFILE_KEY, await readData(client.PATCH('/me', { body })));
  },
};
