import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export const AUDIO_FAULTS = ['none', 'missing'] as const;
export const DATABASE_FAULTS = ['none', 'write', 'open'] as const;
export const SPEECH_BEHAVIORS = [
  'transcript',
  'silence',
  'denied',
  'unavailable',
  'failed',
] as const;

const DEFAULT_SETTINGS = {
  dayOffset: 0,
  isForeground: true,
  fontScale: 1,
  playbackRate: 1,
  contentMultiplier: 1,
  audioFault: 'none' as (typeof AUDIO_FAULTS)[number],
  databaseFault: 'none' as (typeof DATABASE_FAULTS)[number],
  isOffline: false,
  isStorageLow: false,
  isNotificationDenied: false,
  speechBehavior: 'transcript' as (typeof SPEECH_BEHAVIORS)[number],
  transcript: 'could you repeat that please',
};

export type PreviewSettings = typeof DEFAULT_SETTINGS;

const PREVIEW_SETTINGS_KEY = 'previewSettings';

/** What the stand-ins simulate. The controls beside the preview and the scripts change it. */
export const previewSettings = createStore<PreviewSettings>()(
  persist(() => DEFAULT_SETTINGS, { name: PREVIEW_SETTINGS_KEY }),
);
