import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Voice } from '../../../src/domain/clip';
import { runTool } from '../runTool';
import { PICO_SETTINGS } from '../settings';
import { loadPicoEngine } from './picoEngine';
import type { Synthesizer, Utterance } from './synthesizer';

const PICO_SOX_FORMAT = ['-t', 's16', '-r', '16000', '-c', '1'];

export const FRENCH_TOOLS = ['sox', 'praat_nogui'];

export async function loadFrenchSynthesizers(
  picoDirectory: string,
): Promise<Record<Voice, Synthesizer>> {
  const { speedLevel, volumeLevel, femaleSoxEffects, malePraatCommands } = PICO_SETTINGS;
  const synthesizePcm = await loadPicoEngine(picoDirectory);

  async function writeWav({ text, speed, wavPath }: Utterance, soxEffects: string[] = []) {
    const markup = `<volume level="${volumeLevel}"><speed level="${speedLevel[speed]}">${text}</speed></volume>`;
    const pcmPath = `${wavPath}.pcm`;
    await writeFile(pcmPath, synthesizePcm(markup));
    // -R seeds the dither, which keeps the output reproducible.
    await runTool('sox', ['-R', ...PICO_SOX_FORMAT, pcmPath, wavPath, ...soxEffects]);
  }

  async function synthesizeFemale(utterances: Utterance[]) {
    for (const utterance of utterances) await writeWav(utterance, femaleSoxEffects);
  }

  /** Pico has one French voice, so Praat derives the male voice from it. */
  async function synthesizeMale(utterances: Utterance[], workDirectory: string) {
    for (const utterance of utterances) await writeWav(utterance);
    const script = utterances.flatMap(({ wavPath }) => [
      'random_initializeWithSeedUnsafelyButPredictably: 1',
      `Read from file: "${wavPath}"`,
      ...malePraatCommands,
      `Save as WAV file: "${wavPath}"`,
    ]);
    const scriptPath = path.join(workDirectory, 'changeGender.praat');
    await writeFile(scriptPath, script.join('\n'));
    await runTool('praat_nogui', ['--no-pref-files', '--run', scriptPath]);
  }

  return { female: synthesizeFemale, male: synthesizeMale };
}
