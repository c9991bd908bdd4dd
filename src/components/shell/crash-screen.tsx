import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { EmptyState } from '@/ui/feedback/empty-state';
import { ScreenFrame } from '@/ui/layout/screen';
import { Column } from '@/ui/primitives/stack';
import { IconTile } from '@/ui/primitives/tile';
import { ColorSchemeContext } from '@/ui/theme/theme';

/** Replaces the root layout after a render error, so it relies on none of its providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ColorSchemeContext value={scheme}>
      <ScreenFrame>
        <Column justify="center" fill>
          <EmptyState
            picture={<IconTile icon="weather-partly-lightning" tone="warning" size={104} />}
            title={t('shell.crash.title')}
            message={t('shell.crash.message')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </Column>
      </ScreenFrame>
    </ColorSchemeContext>
  );
}
