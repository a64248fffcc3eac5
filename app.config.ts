// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';

import { version } from './package.json';
import {
  BLOCKED_ANDROID_PERMISSIONS,
  USED_ANDROID_PERMISSIONS,
} from './plugins/androidPermissions';
import { validateBuildEnvironment } from './plugins/buildEnvironment';
import { createIosLocales, readMicrophoneText } from './plugins/iosLocales';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';
import { darkTheme, lightTheme, palette } from './src/theme/tokens';

const APP_NAME = 'ClearTurn';
const APP_IDENTIFIER = 'app.clearturn.mobile';
const LOCALES_DIRECTORY = join(__dirname, 'src/i18n/locales');

validateBuildEnvironment(process.env, process.argv);

const microphonePermission = readMicrophoneText(LOCALES_DIRECTORY, 'en');

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'clearturn',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: createIosLocales(LOCALES_DIRECTORY, APP_NAME),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    permissions: USED_ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive_foreground.png',
      monochromeImage: './assets/icons/adaptive_monochrome.png',
      backgroundColor: palette.brandBlue,
    },
  },
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    // The app sets its own layout direction, which follows its language and not the phone's.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: palette.brandBlue }],
    [
      'expo-speech-recognition',
      { microphonePermission, speechRecognitionPermission: microphonePermission },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: lightTheme.background,
        dark: { backgroundColor: darkTheme.background },
      },
    ],
  ],
};

// Mods run in reverse order of registration, so this one runs after that of expo-notifications.
export default withoutPushEntitlement(config);
