import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

const DEFAULT_APP_ID = 'ro.halba.app';

// Expo evaluates this file alone, so it cannot import src/theme. A test keeps them equal.
const SPLASH_BACKGROUNDS = { light: '#F5F3EF', dark: '#15110E' };

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Halba uses the camera to scan card codes and to photograph an ID for an age check.',
    NSLocationWhenInUseUsageDescription:
      'Halba uses your location to show the nearest venues. It is never stored.',
    NSPhotoLibraryUsageDescription: 'Halba lets you choose a photo of your ID for an age check.',
    NFCReaderUsageDescription: 'Halba uses NFC to read the cards and wristbands of a venue.',
  },
  ro: {
    NSCameraUsageDescription:
      'Halba folosește camera pentru a scana codurile cardurilor și a fotografia un act la verificarea vârstei.',
    NSLocationWhenInUseUsageDescription:
      'Halba îți folosește locația ca să îți arate cele mai apropiate localuri. Locația nu este salvată.',
    NSPhotoLibraryUsageDescription:
      'Halba îți permite să alegi o fotografie a actului de identitate pentru verificarea vârstei.',
    NFCReaderUsageDescription:
      'Halba folosește NFC pentru a citi cardurile și brățările unui local.',
  },
};

/** Declared by libraries or by Expo's template, and unused by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);

/** Application identifier of NFC Forum Type 4 tags, which iOS needs to read ISO 7816 cards. */
const NFC_TYPE_4_AID = 'D2760000850101';

function readApiUrl(isProductionBuild: boolean) {
  const apiUrl = process.env.HALBA_API_URL?.trim().replace(/\/+$/, '') || undefined;
  if (isProductionBuild && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(
      `HALBA_API_URL must be an https:// address in a production build, got ${apiUrl ?? 'no value'}`,
    );
  }
  return apiUrl;
}

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // dev/ is a second project root that shares this configuration.
  const isMainProject = path.resolve(projectRoot) === __dirname;
  const resolveAsset = (name: string) => `${isMainProject ? '.' : '..'}/assets/${name}`;
  const appId = process.env.HALBA_APP_ID || DEFAULT_APP_ID;
  const buildNumber = process.env.HALBA_BUILD_NUMBER || '1';
  const googleMapsKey = process.env.HALBA_GOOGLE_MAPS_KEY || undefined;

  return {
    name: 'Halba',
    slug: 'halba',
    scheme: 'halba',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    locales: { en: { ios: PERMISSION_TEXTS.en }, ro: { ios: PERMISSION_TEXTS.ro } },
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PERMISSION_TEXTS.en },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon-foreground.png'),
        backgroundImage: resolveAsset('adaptive-icon-background.png'),
        monochromeImage: resolveAsset('adaptive-icon-monochrome.png'),
      },
    },
    plugins: [
      'expo-apple-authentication',
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('splash-icon.png'),
          imageWidth: 120,
          backgroundColor: SPLASH_BACKGROUNDS.light,
          dark: {
            image: resolveAsset('splash-icon.png'),
            backgroundColor: SPLASH_BACKGROUNDS.dark,
          },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
      // App Store Connect rejects the NDEF entitlement. Reading a UID needs only TAG.
      [
        'react-native-nfc-manager',
        { includeNdefEntitlement: false, selectIdentifiers: [NFC_TYPE_4_AID] },
      ],
    ],
    extra: {
      apiUrl: readApiUrl(isMainProject && process.env.NODE_ENV === 'production'),
      hasGoogleMapsKey: googleMapsKey !== undefined,
    },
  };
}
