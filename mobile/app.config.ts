import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ICON_DIRECTORY = './assets/icons';

const LOCATION_PERMISSION_TEXTS = {
  de: 'Lagepunkt zeigt Ihnen Einträge in Ihrer Nähe und deren Entfernung. Ihr Standort wird nicht gespeichert.',
  en: 'Lagepunkt shows you nearby listings and their distance. Your location is not stored.',
};

/** The native template and the libraries declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function validateProductionEnvironment(): void {
  const errors = ['EXPO_PUBLIC_API_URL', 'ANDROID_GOOGLE_MAPS_API_KEY', 'IOS_GOOGLE_MAPS_API_KEY']
    .filter((name) => !process.env[name])
    .map((name) => `${name} is not set`);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    errors.push(`EXPO_PUBLIC_API_URL is "${apiUrl}", expected an https:// URL`);
  }
  if (errors.length > 0) {
    throw new Error(
      `cannot configure a production build: ${errors.join('; ')}. ` +
        'For a development build, set APP_VARIANT=development. See docs/phone.md.',
    );
  }
}

function listPlugins(isDevelopment: boolean): ExpoConfig['plugins'] {
  return [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: `${ICON_DIRECTORY}/notification.png`,
        color: '#E85400',
        // src/adapters/push.ts creates this channel.
        defaultChannel: 'radar',
        mode: isDevelopment ? 'development' : 'production',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${ICON_DIRECTORY}/splash-light.png`,
        imageWidth: 120,
        backgroundColor: '#F8FAFC',
        dark: { image: `${ICON_DIRECTORY}/splash-dark.png`, backgroundColor: '#0B0F19' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY,
        iosGoogleMapsApiKey: process.env.IOS_GOOGLE_MAPS_API_KEY,
      },
    ],
  ];
}

export default function buildAppConfig(): ExpoConfig {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  if (!isDevelopment) validateProductionEnvironment();
  const bundleId = isDevelopment ? 'de.lagepunkt.app.dev' : 'de.lagepunkt.app';

  return {
    name: isDevelopment ? 'Lagepunkt Dev' : 'Lagepunkt',
    slug: 'lagepunkt',
    scheme: 'lagepunkt',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${ICON_DIRECTORY}/icon.png`,
    primaryColor: '#CF4700',
    locales: {
      de: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.de } },
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.en } },
    },
    ios: {
      bundleIdentifier: bundleId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        // Android needs no counterpart: only its debug manifest allows cleartext HTTP.
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: isDevelopment,
        },
      },
    },
    android: {
      package: bundleId,
      adaptiveIcon: {
        foregroundImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
        monochromeImage: `${ICON_DIRECTORY}/adaptive-monochrome.png`,
        backgroundColor: '#141B2B',
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: process.env.ANDROID_GOOGLE_SERVICES_FILE,
    },
    plugins: listPlugins(isDevelopment),
    extra: {
      platformsWithGoogleMapsKey: [
        process.env.ANDROID_GOOGLE_MAPS_API_KEY && 'android',
        process.env.IOS_GOOGLE_MAPS_API_KEY && 'ios',
      ].filter(Boolean),
    },
  };
}
