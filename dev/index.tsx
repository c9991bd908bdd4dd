import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { ApiServices } from '@/api/services';
import { AppRoot } from '@/app-root';

import { createBrowserPreview } from './browser/preview';
import { createExpoGoPreview } from './expo-go/preview';
import { getSiblingUrl } from './ports';
import { PushBanner } from './push-banner';
import { PushFake } from './push-fake';
import { QuickSignIn } from './quick-sign-in';
import { storeSession } from './sign-in';

const preview = Platform.OS === 'web' ? createBrowserPreview() : createExpoGoPreview();
const pushFake = new PushFake(getSiblingUrl(preview.appUrl, 'pushGateway'));

const services: ApiServices = {
  ...preview.services,
  apiUrl: getSiblingUrl(preview.appUrl, 'api'),
  pushService: pushFake,
};

function App(): ReactElement | null {
  const [pendingCredentials, setPendingCredentials] = useState(preview.initialCredentials);

  useEffect(() => {
    if (pendingCredentials !== null) {
      void storeSession(services, pendingCredentials).finally(() => setPendingCredentials(null));
    }
  }, [pendingCredentials]);

  if (pendingCredentials !== null) {
    return null;
  }

  return (
    <>
      <AppRoot services={services} views={preview.views} />
      {!preview.isAutomated && <QuickSignIn onSelect={setPendingCredentials} />}
      <PushBanner pushFake={pushFake} />
    </>
  );
}

registerRootComponent(App);
