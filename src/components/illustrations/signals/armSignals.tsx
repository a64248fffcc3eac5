import { Path } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Line } from '../shapes/Line';
import { CarRear } from '../shapes/vehicles';
import type { HandLayout, SignalScene } from './signalScene';

const HAND_SIZE = 30;

/** `forearmPath` continues from the elbow, at (54, 52). */
function createArmSignal(
  forearmPath: string,
  hand: Pick<HandLayout, 'x' | 'y' | 'rotation'>,
): SignalScene {
  return {
    background: (
      <>
        <Path d="M0 101h160v19H0z" fill={colors.road} />
        <Line d={`M70 52H54${forearmPath}`} color={colors.laneYellow} width={10} />
        <Line d="M86 52H68" color={colors.red} width={13} />
        <CarRear x={110} y={108} scale={1.14} />
      </>
    ),
    hands: [{ pose: 'backOfHand', size: HAND_SIZE, ...hand }],
  };
}

/** The driver's signals: the left arm out of the left window, seen from behind the car. */
export const ARM_SIGNALS: Record<string, SignalScene> = {
  signal_arm_left: createArmSignal('H32', { x: 23, y: 53, rotation: -90 }),
  signal_arm_right: createArmSignal('q-8 0-8-8V30', { x: 45, y: 20 }),
  signal_arm_stop: createArmSignal('q-8 0-8 8v14', { x: 47, y: 84, rotation: 180 }),
};
