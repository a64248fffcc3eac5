// These values are part of each phrase's hash, so a change rebuilds the affected clips.

export const FESTIVAL_SETTINGS = {
  voiceName: 'cmu_us_slt_arctic_hts',
  rate: 0.9,
  durationScale: { normal: 1, slow: 1 / 0.7 },
  minPauseMs: 180,
  gainDb: -3,
};

export const FLITE_SETTINGS = {
  voiceName: 'rms',
  durationStretch: { normal: 1, slow: 1.37 },
};

export const PICO_SETTINGS = {
  speedLevel: { normal: 88, slow: 65 },
  // The default level of 100 clips.
  volumeLevel: 60,
  // Phone loudspeakers cannot reproduce this voice's strong bass.
  femaleSoxEffects: ['bass', '-12', '1100', 'norm', '-3'],
  malePraatCommands: ['Change gender: 100, 400, 0.85, 110, 1, 1', 'Scale peak: 0.8'],
};

export const ENCODING_SETTINGS = {
  sampleRateHz: 16000,
  bitRateKbps: 32,
  // 0 is LAME's slowest and best search.
  compressionLevel: 0,
  highPassHz: 60,
  // A higher threshold or a shorter margin cuts the release of a final "t".
  silenceThresholdDb: -65,
  silenceMarginMs: 80,
  loudnessLufs: -18,
  peakLimit: 0.75,
  // Bluetooth earphones drop the start of a clip.
  leadingSilenceMs: 250,
  trailingSilenceMs: 70,
};
