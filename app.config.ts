import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'pl.promyk.app';
const BRAND_COLOR = '#0F3D32';

// iOS shows these texts in its permission dialogs. Android uses its own wording.
const permissionTexts = {
  pl: {
    NSCameraUsageDescription: 'Zrób zdjęcie lub film, aby pokazać serwisowi, co się dzieje.',
    NSMicrophoneUsageDescription: 'Film z dźwiękiem pomoże serwisowi rozpoznać usterkę.',
    NSPhotoLibraryUsageDescription: 'Wybierz zdjęcia lub filmy, które chcesz dołączyć.',
    NSPhotoLibraryAddUsageDescription: 'Zapisz zdjęcie dokumentu w swojej bibliotece.',
  },
  en: {
    NSCameraUsageDescription: 'Take a photo or video to show the service team what is wrong.',
    NSMicrophoneUsageDescription: 'A video with sound helps the service team identify the fault.',
    NSPhotoLibraryUsageDescription: 'Choose the photos or videos you want to attach.',
    NSPhotoLibraryAddUsageDescription: 'Save a picture of the document to your library.',
  },
};

const config: ExpoConfig = {
  name: 'Promyk',
  slug: 'promyk',
  scheme: 'promyk',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    pl: { ios: permissionTexts.pl },
    en: { ios: permissionTexts.en },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // "Save Image" in the share sheet needs it.
      NSPhotoLibraryAddUsageDescription: permissionTexts.en.NSPhotoLibraryAddUsageDescription,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The outbox and the query cache hold personal data, which must not reach a cloud backup.
    allowBackup: false,
    // Firebase's client file; without it Android gives the app no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and the Expo template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The sitemap is a developer's screen that a link could open in a release.
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['pl', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: permissionTexts.en.NSMicrophoneUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

/** Fails a release build with a plain HTTP address, which only a development build may use. */
export default function getConfig(): ExpoConfig {
  const isRelease = process.env.NODE_ENV === 'production';

  if (isRelease && /^\s*http:/i.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error('EXPO_PUBLIC_API_URL must be an https URL in a release build');
  }

  return config;
}
