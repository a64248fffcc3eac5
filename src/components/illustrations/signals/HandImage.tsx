import { Image } from 'expo-image';

import { HAND_IMAGES } from './handImages';
import { type HandLayout, SIGNAL_CANVAS } from './signalScene';

/** Expects a parent that centres it: right-to-left layouts mirror `left`, but not a transform. */
export function HandImage({ pose, x, y, size, rotation = 0 }: HandLayout) {
  return (
    <Image
      source={HAND_IMAGES[pose]}
      accessibilityLabel=""
      contentFit="contain"
      style={{
        position: 'absolute',
        width: `${(100 * size) / SIGNAL_CANVAS.width}%`,
        height: `${(100 * size) / SIGNAL_CANVAS.height}%`,
        transform: [
          { translateX: `${(100 * (x - SIGNAL_CANVAS.width / 2)) / size}%` },
          { translateY: `${(100 * (y - SIGNAL_CANVAS.height / 2)) / size}%` },
          { rotate: `${rotation}deg` },
        ],
      }}
    />
  );
}
