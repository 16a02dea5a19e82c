import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { darkColors, lightColors } from './constants/theme';
import { version } from './package.json';
import nativeTexts from './translation/native/en.json';

const VARIANTS = {
  development: { name: 'Rondo Dev', applicationId: 'app.rondo.mobile.dev' },
  preview: { name: 'Rondo Preview', applicationId: 'app.rondo.mobile.preview' },
  production: { name: 'Rondo', applicationId: 'app.rondo.mobile' },
};
const LANGUAGES = ['en', 'fr', 'de', 'es', 'pt'];

function getVariantName(): keyof typeof VARIANTS {
  const name = process.env.APP_ENV ?? 'development';
  if (!(name in VARIANTS)) throw new Error(`APP_ENV must be one of ${Object.keys(VARIANTS)}`);
  return name as keyof typeof VARIANTS;
}

export default function createConfig(): ExpoConfig {
  const variantName = getVariantName();
  const { name, applicationId } = VARIANTS[variantName];
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  if (variantName !== 'development' && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https:// address when APP_ENV is ${variantName}`);
  }

  return {
    name,
    slug: 'rondo',
    version,
    scheme: 'rondo',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: variantName === 'development',
        },
      },
    },
    android: {
      package: applicationId,
      // The cache holds personal data, and the server is its only backup.
      allowBackup: false,
      // Without this permission, Android 12 and later may deliver a reminder up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // The system's pickers need no storage permission, and no window is drawn over other apps.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: lightColors.brand,
      },
    },
    locales: Object.fromEntries(
      LANGUAGES.map((code) => [code, `./translation/native/${code}.json`]),
    ),
    plugins: [
      'expo-router',
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      [
        'expo-image-picker',
        {
          photosPermission: nativeTexts.ios.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/images/notification-icon.png', color: lightColors.brand },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 120,
          backgroundColor: lightColors.header,
          dark: { image: './assets/images/splash-dark.png', backgroundColor: darkColors.header },
        },
      ],
    ],
    extra: { apiUrl },
  };
}
