import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Voice } from '../../../src/domain/clip';
import { runTool } from '../runTool';
import { FESTIVAL_SETTINGS, FLITE_SETTINGS } from '../settings';
import { retimeLabels } from './htsLabels';
import type { Synthesizer, Utterance } from './synthesizer';

/** Festival times the phones of each text once; hts_engine renders them at each speed. */
async function synthesizeFemale(utterances: Utterance[], workDirectory: string): Promise<void> {
  const { voiceName, rate, durationScale, minPauseMs, gainDb } = FESTIVAL_SETTINGS;
  const texts = [...new Set(utterances.map(({ text }) => text))];
  const getLabelPath = (text: string) => path.join(workDirectory, `${texts.indexOf(text)}.lab`);
  const quoteString = JSON.stringify;

  const script = [
    `(voice_${voiceName})`,
    `(set! hts_engine_params (append hts_engine_params '(("-r" ${rate}))))`,
    ...texts.map(
      (text) =>
        `(hts_dump_feats (SynthText ${quoteString(text)}) hts_feats_list ${quoteString(getLabelPath(text))})`,
    ),
    '(format t "%s" (cadr (assoc_string "-m" hts_engine_params)))',
  ];
  const scriptPath = path.join(workDirectory, 'labels.scm');
  await writeFile(scriptPath, script.join('\n'));
  const { stdout: modelPath } = await runTool('festival', ['--batch', scriptPath]);

  const retimedPath = path.join(workDirectory, 'retimed.lab');
  for (const { text, speed, wavPath } of utterances) {
    const labels = await readFile(getLabelPath(text), 'utf8');
    const timing = { durationScale: durationScale[speed], minPauseMs };
    await writeFile(retimedPath, retimeLabels(labels, timing));
    const options = ['-m', modelPath, '-vp', '-g', String(gainDb), '-ow', wavPath];
    await runTool('hts_engine', [...options, retimedPath]);
  }
}

async function synthesizeMale(utterances: Utterance[]): Promise<void> {
  const { voiceName, durationStretch } = FLITE_SETTINGS;
  for (const { text, speed, wavPath } of utterances) {
    const stretch = `duration_stretch=${durationStretch[speed]}`;
    await runTool('flite', ['-voice', voiceName, '--setf', stretch, '-t', text, '-o', wavPath]);
  }
}

export const ENGLISH_TOOLS = ['festival', 'hts_engine', 'flite'];

export const ENGLISH_SYNTHESIZERS: Record<Voice, Synthesizer> = {
  female: synthesizeFemale,
  male: synthesizeMale,
};
