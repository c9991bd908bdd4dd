import { test as baseTest, expect, type Page } from '@playwright/test';

import { createDevice, type DeviceOptions } from './device';
import { registerUser, type TestUser, type UserOptions } from './users';

type OpenAppOptions = Partial<DeviceOptions> & {
  user?: TestUser;
  path?: string;
  /** Runs before the app loads, for example to intercept its first requests. */
  beforeLoad?(page: Page): Promise<void>;
};

type Fixtures = {
  /** Registers a new user: by default a verified customer in the test's language. */
  createUser(options?: UserOptions): Promise<TestUser>;
  /** Opens the app on a new phone. An uncaught error on it fails the test. */
  openApp(options?: OpenAppOptions): Promise<Page>;
};

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  language: ['en', { option: true }],
  theme: ['light', { option: true }],
  screenWidth: [390, { option: true }],

  createUser: async ({ language }, provide) => {
    await provide((options) => registerUser({ language, ...options }));
  },

  openApp: async ({ browser, language, theme, screenWidth }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ user, path = '/', beforeLoad, ...overrides } = {}) => {
      const page = await createDevice(
        browser,
        { language, theme, screenWidth, ...overrides },
        user,
      );

      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await beforeLoad?.(page);
      await page.goto(path);
      await page.locator('#root > *').first().waitFor({ state: 'attached' });

      return page;
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
