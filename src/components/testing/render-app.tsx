import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import type { Profile } from '@/api/profile/queries';
import { type ApiServices, ServicesContext } from '@/api/services';
import { SessionStore } from '@/api/session/session-store';
import { createFakeServices } from '@/api/testing/fake-services';
import { buildSignInResult } from '@/api/testing/records';
import { type DeviceViews, DeviceViewsContext } from '@/components/device/device-views';

const EMPTY_VIEWS: DeviceViews = {
  DateTimePicker: () => null,
  ImageViewer: () => null,
  PdfViewer: () => null,
  VideoPlayer: () => null,
};

type RenderAppOptions = {
  /** The account that is already signed in. */
  profile?: Profile;
  path?: string;
  services?: ApiServices;
};

/** Starts the whole app on an erased phone, with fake timers. Create a `FakeApi` first. */
export async function renderApp({
  profile,
  path = '/',
  services = createFakeServices(),
}: RenderAppOptions = {}): Promise<void> {
  await AsyncStorage.clear();

  if (profile) {
    const store = new SessionStore(services);

    await store.signIn(buildSignInResult(profile));
    await store.stop();
  }

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <ServicesContext value={services}>
        <DeviceViewsContext value={EMPTY_VIEWS}>{children}</DeviceViewsContext>
      </ServicesContext>
    );
  }

  renderRouter('src/app', { initialUrl: path, wrapper: Providers });
}
