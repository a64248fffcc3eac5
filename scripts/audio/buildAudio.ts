import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getClipPath, SPEEDS, type Voice, VOICES } from '../../src/domain/clip';
import type { Phrase } from '../../src/domain/content';
import type { TestLanguage } from '../../src/domain/languages';
import { readMeanings } from '../content/readMeanings';
import { runScript } from '../runScript';
import { AUDIO_DIRECTORIES, CLIP_MAP_PATH } from './audioPaths';
import { removeOrphanedClips, renderClipMap } from './clipFiles';
import { type AudioOptions, parseAudioOptions } from './commandLine';
import { encodeClips } from './encodeClips';
import {
  computePhraseHash,
  findStalePhrases,
  readPhraseHashes,
  writePhraseHashes,
} from './phraseHashes';
import { runBatches } from './runBatches';
import { assertToolsInstalled, withTemporaryDirectory } from './runTool';
import { getSynthesisText } from './synthesisText';
import { ENGLISH_SYNTHESIZERS, ENGLISH_TOOLS } from './voices/englishVoices';
import { FRENCH_TOOLS, loadFrenchSynthesizers } from './voices/frenchVoices';
import type { Synthesizer } from './voices/synthesizer';

const PHRASES_PER_BATCH = 20;

type Synthesizers = Record<Voice, Synthesizer>;

async function loadSynthesizers(
  language: TestLanguage,
  picoDirectory: string | undefined,
): Promise<Synthesizers> {
  assertToolsInstalled(['ffmpeg', ...(language === 'en' ? ENGLISH_TOOLS : FRENCH_TOOLS)]);
  if (language === 'en') return ENGLISH_SYNTHESIZERS;
  if (!picoDirectory) throw new Error('French clips need --pico-directory. See docs/audio.md.');
  return loadFrenchSynthesizers(picoDirectory);
}

async function buildClips(phrases: Phrase[], language: TestLanguage, synthesizers: Synthesizers) {
  const audioDirectory = AUDIO_DIRECTORIES[language];
  for (const { id } of phrases) mkdirSync(path.join(audioDirectory, id), { recursive: true });

  for (const voice of VOICES) {
    await withTemporaryDirectory(async (workDirectory) => {
      const clips = phrases.flatMap((phrase) =>
        SPEEDS.map((speed) => ({
          text: getSynthesisText(phrase, language, voice),
          speed,
          wavPath: path.join(workDirectory, `${phrase.id}_${speed}.wav`),
          outputPath: path.join(audioDirectory, getClipPath({ phraseId: phrase.id, voice, speed })),
        })),
      );
      await synthesizers[voice](clips, workDirectory);
      await encodeClips(clips.map((clip) => ({ ...clip, inputPath: clip.wavPath })));
    });
  }
}

async function buildLanguage(language: TestLanguage, phraseIds: string[], options: AudioOptions) {
  const audioDirectory = AUDIO_DIRECTORIES[language];
  const hashes = Object.fromEntries(
    Object.entries(readPhraseHashes(language)).filter(([id]) => phraseIds.includes(id)),
  );

  // Saving after each batch lets an interrupted build resume.
  function saveProgress() {
    writePhraseHashes(language, hashes);
    if (language === 'en') writeFileSync(CLIP_MAP_PATH, renderClipMap(Object.keys(hashes)));
  }

  saveProgress();
  removeOrphanedClips(audioDirectory, phraseIds);

  const stalePhrases = findStalePhrases(options.phrases, language, hashes, audioDirectory);
  console.log(`${language}: ${stalePhrases.length} of ${options.phrases.length} phrases to build`);
  if (stalePhrases.length === 0) return;

  const synthesizers = await loadSynthesizers(language, options.picoDirectory);
  const batching = { label: language, batchSize: PHRASES_PER_BATCH, jobCount: options.jobCount };
  await runBatches(stalePhrases, batching, async (phrases) => {
    await buildClips(phrases, language, synthesizers);
    for (const phrase of phrases) hashes[phrase.id] = computePhraseHash(phrase, language);
    saveProgress();
  });
}

async function buildAudio() {
  const allPhrases = readMeanings().flatMap((meaning) => meaning.phrases);
  const options = parseAudioOptions(process.argv.slice(2), allPhrases);
  const phraseIds = allPhrases.map(({ id }) => id);
  for (const language of options.languages) await buildLanguage(language, phraseIds, options);
}

void runScript(buildAudio);
