import { defineConfig } from '@playwright/test';

import type { DeviceOptions } from './e2e/support/device';
import baseConfig from './playwright.config';

const LANGUAGES = ['pl', 'en'] as const;
const THEMES = ['light', 'dark'] as const;
const SCREEN_WIDTHS = [390, 320] as const;

const VARIANTS: DeviceOptions[] = [
  ...LANGUAGES.flatMap((language) =>
    THEMES.flatMap((theme) =>
      SCREEN_WIDTHS.map((screenWidth) => ({ language, theme, screenWidth })),
    ),
  ),
  { language: 'en', theme: 'light', screenWidth: 430 },
];

export default defineConfig<DeviceOptions>({
  ...baseConfig,
  testMatch: 'screenshots/*.scenes.ts',
  projects: VARIANTS.map((variant) => ({
    name: `${variant.language}-${variant.theme}-${variant.screenWidth}`,
    use: variant,
  })),
});
