import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { PreferencesProvider } from '@/api/preferences';
import { SessionProvider, useSession } from '@/api/session/session-provider';
import { SheetProvider } from '@/ui/feedback/sheet-provider';
import { ToastProvider } from '@/ui/feedback/toast';

import { AppearanceProvider } from './appearance-provider';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <PreferencesProvider>
          <SessionProvider>
            <AppearanceProvider>
              <ToastProvider>
                <SheetProvider>
                  <SessionStack />
                </SheetProvider>
              </ToastProvider>
            </AppearanceProvider>
          </SessionProvider>
        </PreferencesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function SessionStack(): ReactElement | null {
  const { status } = useSession();

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signed_in'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed_out'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
