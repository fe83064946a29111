import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { colors } from './src/theme/colors';

const APPLICATION_ID = 'app.floodlit.matchday';
/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;
/** Holds every document at its 1.9 MB limit, with an undo copy and a recovery copy of each. */
const DATABASE_SIZE_MB = 64;

/** A debug build loads its JavaScript from Metro, so it needs INTERNET. */
const isDebugBuild = process.env.FLOODLIT_DEBUG_BUILD === '1';

const config: ExpoConfig = {
  name: 'Floodlit',
  slug: 'floodlit',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.screenBackground,
  primaryColor: colors.accentFill,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    // Sheets, editors and timers intercept back in JavaScript, through `BackHandler`.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    permissions: ['android.permission.VIBRATE'],
    // Expo's project template and expo-file-system declare these.
    blockedPermissions: [
      ...(isDebugBuild ? [] : ['android.permission.INTERNET']),
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.screenBackground },
    ],
    ['./plugins/withAndroidAccentColor.ts', colors.accentText],
    ['./plugins/withAsyncStorageSize.ts', DATABASE_SIZE_MB],
    './plugins/withIosSourceMap.ts',
  ],
};

export default config;
