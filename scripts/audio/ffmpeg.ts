import { runTool } from './runTool';

export type FfmpegJob = { inputPath: string; filters: string[]; outputArgs: string[] };

/** Runs all `jobs` in one process, since ffmpeg takes longer to start than to convert a clip. */
export async function runFfmpeg(jobs: FfmpegJob[]): Promise<string> {
  const inputArgs = jobs.flatMap(({ inputPath }) => ['-i', inputPath]);
  const outputArgs = jobs.flatMap((job, index) => [
    ...['-map', `${index}:a`, '-af', job.filters.join(',')],
    ...job.outputArgs,
  ]);
  const globalArgs = ['-nostdin', '-hide_banner', '-nostats', '-xerror', '-y'];
  try {
    return (await runTool('ffmpeg', [...globalArgs, ...inputArgs, ...outputArgs])).stderr;
  } catch (error) {
    // Running the jobs singly yields an error that names the faulty input.
    if (jobs.length > 1) for (const job of jobs) await runFfmpeg([job]);
    throw error;
  }
}

/** Returns the integrated loudness in LUFS that filter `ebur128@clip<index>` logged last. */
export function parseLoudness(log: string, index: number): number {
  const pattern = new RegExp(`ebur128@clip${index} @ \\w+\\] Summary:[^]*?I: +(\\S+) LUFS`, 'g');
  const loudness = [...log.matchAll(pattern)].at(-1)?.[1];
  if (!loudness) throw new Error(`The ffmpeg log has no loudness for input ${index}.`);
  return Number(loudness);
}

/** Measures the integrated loudness in LUFS of each `inputPath` after `filters`. */
export async function measureLoudness<Input extends { inputPath: string }>(
  inputs: Input[],
  filters: string[] = [],
): Promise<(Input & { loudnessLufs: number })[]> {
  const log = await runFfmpeg(
    inputs.map(({ inputPath }, index) => ({
      inputPath,
      // EBU R128 measures 400 ms blocks, so a shorter clip needs padding.
      filters: [...filters, 'apad=pad_dur=0.4', `ebur128@clip${index}=framelog=verbose`],
      outputArgs: ['-f', 'null', '-'],
    })),
  );
  return inputs.map((input, index) => ({ ...input, loudnessLufs: parseLoudness(log, index) }));
}
