import type { Browser, Page } from '@playwright/test';

import type { Language } from '@/ui/i18n/i18n';

import { getUrl } from './stack';
import type { TestUser } from './users';
import { CREDENTIALS_STORAGE_KEY } from '../../dev/browser/test-hooks';

// An iPhone 15 Pro Max, an iPhone 14 and a first-generation iPhone SE.
const SCREENS = {
  430: { height: 932, insets: { top: 59, bottom: 34 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
};

const LOCALES = { pl: 'pl-PL', en: 'en-GB' };

export type DeviceOptions = {
  language: Language;
  theme: 'light' | 'dark';
  screenWidth: keyof typeof SCREENS;
};

/** Creates a phone with empty storage, on which `user` is signed in if given. */
export async function createDevice(
  browser: Browser,
  { language, theme, screenWidth }: DeviceOptions,
  user?: TestUser,
): Promise<Page> {
  const { height, insets } = SCREENS[screenWidth];
  const credentials = user && JSON.stringify({ email: user.email, password: user.password });
  const localStorage = credentials ? [{ name: CREDENTIALS_STORAGE_KEY, value: credentials }] : [];

  const context = await browser.newContext({
    viewport: { width: screenWidth, height },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: LOCALES[language],
    timezoneId: 'Europe/Warsaw',
    colorScheme: theme,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    storageState: { cookies: [], origins: [{ origin: getUrl('app'), localStorage }] },
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);

  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  return page;
}

/** Airplane mode. The app's own files stay available, so `page.reload()` is an offline restart. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${getUrl('app')}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
