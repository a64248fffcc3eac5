import { createHash } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Clip } from '../../src/domain/clip';
import { MEASUREMENT_CACHE_PATH } from './audioPaths';
import { measureLoudness, runFfmpeg } from './ffmpeg';
import { readJsonRecord, writeJsonRecord } from './jsonFile';
import { runBatches } from './runBatches';
import { runTool, withTemporaryDirectory } from './runTool';

const CLIPS_PER_BATCH = 40;
const SAMPLE_RATE_HZ = 16000;
const BYTES_PER_SAMPLE = 2;

export type ClipFile = Clip & { inputPath: string; text: string };

/** `transcript` is null for French, which has no recogniser. */
type Measurement = { durationSeconds: number; loudnessLufs: number; transcript: string | null };

export type MeasuredClip = ClipFile & Measurement;

type KeyedClip = ClipFile & { fileHash: string };

/** Decodes `<fileHash>.raw` of each clip with pocketsphinx's default US English model. */
async function transcribeClips(clips: KeyedClip[], directory: string) {
  if (clips.length === 0) return new Map<string, string>();
  const controlPath = path.join(directory, 'control.txt');
  const hypothesisPath = path.join(directory, 'hypotheses.txt');
  writeFileSync(controlPath, clips.map(({ fileHash }) => `${fileHash}\n`).join(''));
  await runTool('pocketsphinx_batch', [
    ...['-adcin', 'yes', '-cepdir', directory, '-cepext', '.raw'],
    ...['-ctl', controlPath, '-hyp', hypothesisPath],
  ]);
  // Each line is "transcript (name score)".
  const lines = readFileSync(hypothesisPath, 'utf8').matchAll(/^(.*)\((\w+) -?\d+\)$/gm);
  return new Map([...lines].map(([, transcript = '', name]) => [name, transcript.trim()]));
}

async function measureBatch(clips: KeyedClip[], directory: string) {
  const getPcmPath = ({ fileHash }: KeyedClip) => path.join(directory, `${fileHash}.raw`);
  await runFfmpeg(
    clips.map((clip) => ({
      inputPath: clip.inputPath,
      filters: [`aresample=${SAMPLE_RATE_HZ}`],
      outputArgs: ['-ac', '1', '-f', 's16le', getPcmPath(clip)],
    })),
  );
  const englishClips = clips.filter(({ language }) => language === 'en');
  const transcripts = await transcribeClips(englishClips, directory);
  return (await measureLoudness(clips)).map((clip): [string, Measurement] => [
    clip.fileHash,
    {
      durationSeconds: statSync(getPcmPath(clip)).size / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ,
      loudnessLufs: clip.loudnessLufs,
      transcript: clip.language === 'en' ? (transcripts.get(clip.fileHash) ?? '') : null,
    },
  ]);
}

/** Measures each clip, caching by file hash. Rejects if a clip is missing or does not decode. */
export async function measureClips(clips: ClipFile[], jobCount: number): Promise<MeasuredClip[]> {
  const cache = readJsonRecord<Measurement>(MEASUREMENT_CACHE_PATH);
  const keyedClips = clips.map((clip) => ({
    ...clip,
    fileHash: createHash('sha256').update(readFileSync(clip.inputPath)).digest('hex'),
  }));
  const uncachedClips = new Map(
    keyedClips.filter(({ fileHash }) => !cache[fileHash]).map((clip) => [clip.fileHash, clip]),
  );

  const batching = { label: 'measured', batchSize: CLIPS_PER_BATCH, jobCount };
  await runBatches([...uncachedClips.values()], batching, async (batch) => {
    const entries = await withTemporaryDirectory((directory) => measureBatch(batch, directory));
    // Reading again keeps the entries of a concurrent check.
    Object.assign(cache, readJsonRecord(MEASUREMENT_CACHE_PATH), Object.fromEntries(entries));
    writeJsonRecord(MEASUREMENT_CACHE_PATH, cache);
  });

  return keyedClips.map(({ fileHash, ...clip }) => {
    const measurement = cache[fileHash];
    if (!measurement) throw new Error(`No measurement for ${clip.inputPath}.`);
    return { ...clip, ...measurement };
  });
}
