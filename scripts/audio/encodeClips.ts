import { measureLoudness, runFfmpeg } from './ffmpeg';
import { ENCODING_SETTINGS } from './settings';

const {
  sampleRateHz,
  bitRateKbps,
  compressionLevel,
  highPassHz,
  silenceThresholdDb,
  silenceMarginMs,
  loudnessLufs,
  peakLimit,
  leadingSilenceMs,
  trailingSilenceMs,
} = ENCODING_SETTINGS;

const TRIM_START = `silenceremove=start_periods=1:start_threshold=${silenceThresholdDb}dB:start_silence=${silenceMarginMs}ms`;

const CLEANUP_FILTERS = [
  `aresample=${sampleRateHz}`,
  `highpass=f=${highPassHz}`,
  ...[TRIM_START, 'areverse', TRIM_START, 'areverse'],
];

const MP3_ARGS = [
  ...['-c:a', 'libmp3lame', '-b:a', `${bitRateKbps}k`, '-ac', '1'],
  ...['-compression_level', String(compressionLevel)],
  ...['-map_metadata', '-1', '-id3v2_version', '0'],
  ...['-fflags', '+bitexact', '-flags:a', '+bitexact'],
];

/** Trims each WAV file, applies one static gain to the target loudness, and encodes it as MP3. */
export async function encodeClips(clips: { inputPath: string; outputPath: string }[]) {
  const measuredClips = await measureLoudness(clips, CLEANUP_FILTERS);
  await runFfmpeg(
    measuredClips.map((clip) => ({
      inputPath: clip.inputPath,
      filters: [
        ...CLEANUP_FILTERS,
        `volume=${(loudnessLufs - clip.loudnessLufs).toFixed(1)}dB:precision=double`,
        `adelay=${leadingSilenceMs}`,
        `apad=pad_dur=${trailingSilenceMs}ms`,
        `alimiter=limit=${peakLimit}:level=false`,
      ],
      outputArgs: [...MP3_ARGS, clip.outputPath],
    })),
  );
}
