import path from 'node:path';

import { getClipPath, SPEEDS, VOICES } from '../../src/domain/clip';
import { getPlainText, type Phrase } from '../../src/domain/content';
import type { TestLanguage } from '../../src/domain/languages';
import { readMeanings } from '../content/readMeanings';
import { runScript } from '../runScript';
import { AUDIO_DIRECTORIES } from './audioPaths';
import {
  computeErrorRates,
  findFaults,
  formatPercent,
  getClipName,
  scoreClips,
} from './clipFaults';
import { parseAudioOptions } from './commandLine';
import { type ClipFile, measureClips, type MeasuredClip } from './measureClips';
import { assertToolsInstalled } from './runTool';

const WORST_CLIP_COUNT = 20;

function listClipFiles(phrase: Phrase, language: TestLanguage): ClipFile[] {
  return VOICES.flatMap((voice) =>
    SPEEDS.map((speed) => {
      const clip = { phraseId: phrase.id, language, voice, speed };
      const inputPath = path.join(AUDIO_DIRECTORIES[language], getClipPath(clip));
      return { ...clip, inputPath, text: getPlainText(phrase, language) };
    }),
  );
}

function printWordErrors(clips: MeasuredClip[]): void {
  const worstClips = scoreClips(clips)
    .filter(({ errorCount }) => errorCount > 0)
    .sort((a, b) => b.errorCount - a.errorCount || a.wordCount - b.wordCount)
    .slice(0, WORST_CLIP_COUNT);
  for (const clip of worstClips) {
    console.log(`${getClipName(clip)}: ${clip.errorCount} errors in ${clip.wordCount} words`);
    console.log(`  expected: ${clip.text}\n  actual:   ${clip.transcript}`);
  }
  for (const { voice, speed, wordCount, errorRate } of computeErrorRates(clips)) {
    console.log(
      `en ${voice} ${speed}: word error rate ${formatPercent(errorRate)} on ${wordCount} words`,
    );
  }
}

async function checkAudio() {
  const allPhrases = readMeanings().flatMap((meaning) => meaning.phrases);
  const { languages, phrases, jobCount } = parseAudioOptions(process.argv.slice(2), allPhrases);
  assertToolsInstalled(['ffmpeg', ...(languages.includes('en') ? ['pocketsphinx_batch'] : [])]);

  const clipFiles = languages.flatMap((language) =>
    phrases.flatMap((phrase) => listClipFiles(phrase, language)),
  );
  const clips = await measureClips(clipFiles, jobCount);
  printWordErrors(clips);

  const faults = findFaults(clips);
  if (faults.length > 0) throw new Error(`${faults.length} faults:\n${faults.join('\n')}`);
  console.log(`${clips.length} clips passed.`);
}

void runScript(checkAudio);
