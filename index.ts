import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createAsyncStorageKeyValueStore } from './src/adapters/asyncStorageKeyValueStore';
import { createExpoAudioPlayer } from './src/adapters/expoAudioPlayer';
import { createExpoDatabaseFile } from './src/adapters/expoDatabaseFile';
import { createExpoDevice } from './src/adapters/expoDevice';
import { createExpoDownloader } from './src/adapters/expoDownloader';
import { createExpoFileStore } from './src/adapters/expoFileStore';
import { createExpoNotifier } from './src/adapters/expoNotifier';
import { createExpoRecognizer } from './src/adapters/expoRecognizer';
import { installGlobalErrorHandler } from './src/adapters/globalErrorHandler';
import { createSystemClock } from './src/adapters/systemClock';
import { App } from './src/App';
import { createHttpCrashReporter } from './src/services/httpCrashReporter';
import type { Services } from './src/services/services';

// The splash screen stays until the app calls `device.hideSplashScreen`.
void preventAutoHideAsync();

const clock = createSystemClock();
const device = createExpoDevice();
const crashReporter = createHttpCrashReporter(process.env.EXPO_PUBLIC_CRASH_REPORT_URL || null, {
  appVersion: device.getAppVersion(),
  platform: Platform.OS,
});
installGlobalErrorHandler(crashReporter);

const services: Services = {
  databaseFile: createExpoDatabaseFile(),
  keyValueStore: createAsyncStorageKeyValueStore(),
  audioPlayer: createExpoAudioPlayer(),
  recognizer: createExpoRecognizer(),
  notifier: createExpoNotifier(clock),
  crashReporter,
  clock,
  device,
  packServices: {
    fileStore: createExpoFileStore(),
    downloader: createExpoDownloader(),
    manifestUrl: process.env.EXPO_PUBLIC_PACK_MANIFEST_URL || null,
  },
};

registerRootComponent(() => createElement(App, { services }));
