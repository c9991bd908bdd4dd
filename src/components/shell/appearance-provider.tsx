import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { usePreferences } from '@/api/preferences';
import { useServices } from '@/api/services';
import { i18n } from '@/ui/i18n/i18n';
import { NowProvider } from '@/ui/i18n/now';
import { iconFontAsset } from '@/ui/primitives/icon';
import { fontAssets } from '@/ui/theme/fonts';
import { ColorSchemeContext } from '@/ui/theme/theme';
import { darkColors, lightColors } from '@/ui/theme/tokens';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: lightColors.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.background } },
};

/** Applies the preferred language and colour scheme, once the fonts have loaded. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { language, appearance } = usePreferences();
  const { setNativeAppearance } = useServices();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAsset });

  const scheme = appearance === 'system' ? deviceScheme : appearance;
  const navigationTheme = NAVIGATION_THEMES[scheme];

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [setNativeAppearance, appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(navigationTheme.colors.background);
  }, [navigationTheme]);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <NowProvider>{children}</NowProvider>
        </ThemeProvider>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
