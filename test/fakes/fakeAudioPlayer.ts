/** Records each clip, and plays it until the test calls `endClip`. */
export function createFakeAudioPlayer() {
  let resolveOutcome = null;

  const player = {
    playedClips: [],
    activeClip: null,
    play(clip) {
      player.stop();
      player.playedClips.push(clip);
      player.activeClip = clip;
      return new Promise((resolve) => (resolveOutcome = resolve));
    },
    stop: () => player.endClip('stopped'),
    endClip(outcome) {
      player.activeClip = null;
      resolveOutcome?.(outcome);
      resolveOutcome = null;
    },
  };
  return player;
}
