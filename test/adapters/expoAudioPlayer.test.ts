import {
  createExpoAudioPlayer,
  PAUSE_TIMEOUT_MS,
  STATUS_TIMEOUT_MS,
} from '../../src/adapters/expoAudioPlayer';
import type { Clip } from '../../src/domain/clip';
import type { AudioPlayer } from '../../src/services/audioPlayer';
import { getInstalledClipPath } from '../../src/services/frenchPack/packPaths';
import { mockAppState } from './mocks/appState';
import { nativeAudio } from './mocks/expoAudio';

const CLIP: Clip = { phraseId: 'stop_1', language: 'en', voice: 'male', speed: 'slow' };
const mockFileUris = new Set<string>();
let mockIsClipMapLoaded = false;

jest.mock('expo-audio', () => jest.requireActual('./mocks/expoAudio'));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: function File(directory: string, path: string) {
    const uri = `${directory}/${path}`;
    return { uri, exists: mockFileUris.has(uri) };
  },
}));
jest.mock('../../assets/audio/clips.generated', () => {
  mockIsClipMapLoaded = true;
  return { ENGLISH_CLIPS: { stop_1: () => ({ male: { slow: 42 } }) } };
});

createExpoAudioPlayer();
const wasClipMapLoadedAtStartUp = mockIsClipMapLoaded;

let audioPlayer: AudioPlayer;
let appState: ReturnType<typeof mockAppState>;

async function startClip(clip = CLIP) {
  const outcome = audioPlayer.play(clip);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, player: nativeAudio.players.at(-1)! };
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(nativeAudio, { players: [], mode: null, isCallActive: false });
  mockFileUris.clear();
  appState = mockAppState();
  audioPlayer = createExpoAudioPlayer();
});

// No outcome may leak a player, a listener or a timer.
afterEach(() => {
  audioPlayer.stop();
  for (const player of nativeAudio.players) {
    expect(player).toMatchObject({ isPlaying: false, isRegistered: false, isReleased: true });
  }
  expect(appState.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

describe('source', () => {
  test('the English clip map is not loaded at start-up', () => {
    expect(wasClipMapLoadedAtStartUp).toBe(false);
  });

  test('an English clip plays from the bundle', async () => {
    expect((await startClip()).player).toMatchObject({ source: 42, isPlaying: true });
  });

  test('a French clip plays from the document directory', async () => {
    const uri = `file:///documents/${getInstalledClipPath(CLIP)}`;
    mockFileUris.add(uri);

    expect((await startClip({ ...CLIP, language: 'fr' })).player.source).toEqual({ uri });
  });

  test.each(['en', 'fr'] as const)('a missing %s clip fails', async (language) => {
    expect(await audioPlayer.play({ ...CLIP, phraseId: 'absent', language })).toBe('failed');
  });
});

describe('audio session', () => {
  test('every play restores the full-volume mode that ignores the silent switch', async () => {
    await startClip();
    nativeAudio.mode = { allowsRecording: true };
    await startClip();

    expect(nativeAudio.mode).toMatchObject({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      allowsRecording: false,
      shouldPlayInBackground: false,
    });
  });

  test('stays active after a clip, so that recognition can follow', async () => {
    expect((await startClip()).player.options.keepAudioSessionActive).toBe(true);
  });
});

describe('finished', () => {
  test('a clip that is longer than the status timeout', async () => {
    const { outcome, player } = await startClip();
    for (let elapsedMs = 0; elapsedMs < 3 * STATUS_TIMEOUT_MS; elapsedMs += 500) {
      player.emitStatus({ playing: true });
      jest.advanceTimersByTime(500);
    }
    player.emitStatus({ didJustFinish: true });

    expect(await outcome).toBe('finished');
  });

  test('a pause event just before the end', async () => {
    const { outcome, player } = await startClip();
    player.emitStatus({ playing: true });
    player.emitStatus({ playing: false });
    player.emitStatus({ didJustFinish: true });

    expect(await outcome).toBe('finished');
  });

  test('a paused status while loading', async () => {
    const { outcome, player } = await startClip();
    player.emitStatus({ playing: false, isLoaded: false });
    jest.advanceTimersByTime(STATUS_TIMEOUT_MS - 1);
    player.emitStatus({ didJustFinish: true });

    expect(await outcome).toBe('finished');
  });

  test('the iOS inactive state', async () => {
    const { outcome, player } = await startClip();
    appState.setState('inactive');
    player.emitStatus({ didJustFinish: true });

    expect(await outcome).toBe('finished');
  });
});

describe('stopped', () => {
  test('`stop` during playback, with a late finish event', async () => {
    const { outcome, player } = await startClip();
    audioPlayer.stop();
    player.emitStatus({ didJustFinish: true });

    expect(await outcome).toBe('stopped');
  });

  test('another `play` does not overlap', async () => {
    const { outcome } = await startClip();
    await startClip();

    expect(await outcome).toBe('stopped');
    expect(nativeAudio.players.map((player) => player.isPlaying)).toEqual([false, true]);
  });

  test('two `play` calls in one tick create one player', async () => {
    const outcome = audioPlayer.play(CLIP);
    await startClip();

    expect(await outcome).toBe('stopped');
    expect(nativeAudio.players).toHaveLength(1);
  });
});

describe('interrupted', () => {
  test('the background releases the player, so the foreground cannot resume it', async () => {
    const { outcome, player } = await startClip();
    appState.setState('background');

    expect(player.isReleased).toBe(true);
    expect(await outcome).toBe('interrupted');
  });

  test('`play` in the background creates no player', async () => {
    appState.setState('background');

    expect(await audioPlayer.play(CLIP)).toBe('interrupted');
    expect(nativeAudio.players).toHaveLength(0);
  });

  test('a system pause, even if the system then resumes', async () => {
    const { outcome, player } = await startClip();
    player.emitStatus({ playing: true });
    player.emitStatus({ playing: false });
    player.emitStatus({ playing: true });
    jest.advanceTimersByTime(PAUSE_TIMEOUT_MS);

    expect(await outcome).toBe('interrupted');
  });

  test('status events that stop during playback', async () => {
    const { outcome, player } = await startClip();
    player.emitStatus({ playing: true });
    jest.advanceTimersByTime(STATUS_TIMEOUT_MS);

    expect(await outcome).toBe('interrupted');
  });

  test('`play` during a call', async () => {
    nativeAudio.isCallActive = true;

    expect(await audioPlayer.play(CLIP)).toBe('interrupted');
  });
});

describe('failed', () => {
  test('a corrupt file', async () => {
    const { outcome, player } = await startClip();
    player.emitStatus({ isLoaded: false, error: 'Source error' });

    expect(await outcome).toBe('failed');
  });

  test('a clip that never loads', async () => {
    const { outcome, player } = await startClip();
    player.emitStatus({ playing: true, isLoaded: false });
    jest.advanceTimersByTime(STATUS_TIMEOUT_MS);

    expect(await outcome).toBe('failed');
  });
});
