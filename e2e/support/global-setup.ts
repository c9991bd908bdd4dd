import { expect } from '@playwright/test';

import { getUrl } from './stack';

const START_TIMEOUT_MS = 60_000;

export default async function waitForStack(): Promise<void> {
  const urls = [
    getUrl('app'),
    `${getUrl('api')}/health`,
    `${getUrl('mailInbox')}/messages`,
    `${getUrl('pushGateway')}/notifications`,
  ];

  for (const url of urls) {
    await expect(async () => expect((await fetch(url)).ok).toBe(true), `${url} answers`).toPass({
      timeout: START_TIMEOUT_MS,
    });
  }
}
