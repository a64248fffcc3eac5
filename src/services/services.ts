import type { AudioPlayer } from './audioPlayer';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { DatabaseFile } from './database';
import type { Device } from './device';
import type { PackServices } from './frenchPack/packServices';
import type { KeyValueStore } from './keyValueStore';
import type { Notifier } from './notifier';
import type { Recognizer } from './recognizer';

/** Everything outside JavaScript that the app uses. The entry point provides it. */
export type Services = {
  audioPlayer: AudioPlayer;
  clock: Clock;
  crashReporter: CrashReporter;
  databaseFile: DatabaseFile;
  device: Device;
  keyValueStore: KeyValueStore;
  notifier: Notifier;
  packServices: PackServices;
  recognizer: Recognizer;
};
