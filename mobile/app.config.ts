import type { ExpoConfig } from 'expo/config';

import englishTexts from './locales/en.json';

const applicationId = 'app.pricehop';
const languages = ['en', 'de', 'fr', 'it', 'es', 'pl', 'nl'];
const colors = { brand: '#1F6F35', lightBackground: '#F5F7F2', darkBackground: '#0D1117' };

const config: ExpoConfig = {
  name: 'Pricehop',
  slug: 'pricehop',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: colors.brand,
  locales: Object.fromEntries(languages.map((code) => [code, `./locales/${code}.json`])),
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.brand,
    },
    permissions: ['android.permission.CAMERA', 'android.permission.ACCESS_COARSE_LOCATION'],
    // Declared by Expo's template or by a library's manifest, and not used by the app.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: languages }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: colors.lightBackground,
        dark: { image: './assets/splash-dark.png', backgroundColor: colors.darkBackground },
      },
    ],
    './plugins/withoutDataExtraction',
    './plugins/withStorageLimit',
  ],
};

export default config;
