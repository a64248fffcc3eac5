import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Line } from '../shapes/Line';
import { SteeringWheel } from '../shapes/vehicles';
import { MotionArrow } from './MotionArrow';
import type { SignalScene } from './signalScene';

/** The examiner's gestures that ask for one of the car's controls. */
export const CONTROL_SIGNALS: Record<string, SignalScene> = {
  signal_turn_signal_on: {
    background: (
      <>
        <Rect x={46} y={9} width={68} height={28} rx={14} fill={colors.tire} />
        <Line
          d="M56 23l9-7.5v4.5h9v6h-9v4.5zM104 23l-9-7.5v4.5h-9v6h9v4.5z"
          color={colors.lightFoliage}
          fill={colors.lightFoliage}
          width={2}
        />
      </>
    ),
    hands: [
      { pose: 'fist', x: 33, y: 83, size: 48 },
      { pose: 'palmOut', x: 127, y: 76, size: 64 },
    ],
    foreground: (
      <MotionArrow
        d="M68 82h20"
        heads={[
          [68, 82, -90],
          [88, 82, 90],
        ]}
      />
    ),
  },
  signal_sound_horn: {
    background: (
      <>
        <SteeringWheel x={80} y={58} scale={1.14} />
        <Line
          d="M25 46q-5 12 0 24M15 38q-9 20 0 40M135 46q5 12 0 24M145 38q9 20 0 40"
          color={colors.learnerCar}
          width={4.5}
        />
      </>
    ),
    hands: [{ pose: 'backOfHand', x: 80, y: 64, size: 60, rotation: -12 }],
  },
  signal_start_engine: {
    background: (
      <>
        <Circle cx={120} cy={66} r={21} fill={colors.concrete} />
        <Circle cx={120} cy={66} r={15} fill={colors.slate} />
        <Line d="M121 58v16" color={colors.tire} width={5} />
        <G transform="translate(74 66)">
          <Path
            d="M10-5h33l4 4-5 6h-4l-3-3-3 3h-3l-3-3-3 3H10z"
            fill={colors.paleConcrete}
            stroke={colors.otherCar}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Rect x={-13} y={-13} width={28} height={26} rx={9} fill={colors.learnerCar} />
          <Circle cx={-4} r={3.5} fill={colors.glass} />
        </G>
      </>
    ),
    hands: [{ pose: 'pinching', x: 43, y: 72, size: 70, rotation: 8 }],
    foreground: <MotionArrow d="M92 38a36 36 0 0 1 46-4" heads={[[139, 35, 124]]} />,
  },
  signal_wipers_on: {
    background: (
      <>
        <Line
          d="M14 24q66-22 132 0l-14 68q-52-10-104 0z"
          color={colors.slate}
          fill={colors.glass}
          width={5}
        />
        <Line
          d="M30 58l-2 6m14 6l-2 6m88-20l-2 6m-6 10l-2 6M29 31l-2 6m106-6l-2 6"
          color={colors.sky}
          width={3}
        />
      </>
    ),
    hands: [{ pose: 'backOfHand', x: 82, y: 80, size: 68, rotation: 20 }],
    foreground: (
      <MotionArrow
        d="M50 44q30-22 60 0"
        heads={[
          [49, 45, -128],
          [111, 45, 128],
        ]}
        color={colors.brandBlue}
      />
    ),
  },
  signal_lower_window: {
    background: (
      <>
        <Path
          d="M10 68l22-42q6-10 19-10h39q6 0 6 6v78q0 6-6 6H20q-10 0-10-10z"
          fill={colors.learnerCar}
        />
        <Path d="M18 68l20-38q5-8 14-8h38v46z" fill={colors.tire} />
        <Path d="M18 68l11.6-22H90v22z" fill={colors.glass} />
        <Line d="M74 80h12" color={colors.brandBlueDark} width={5} />
      </>
    ),
    hands: [{ pose: 'pointingDown', x: 127, y: 44, size: 62 }],
    foreground: (
      <>
        <MotionArrow d="M62 28v6" heads={[[62, 35, 180]]} color={colors.white} />
        <MotionArrow d="M134 81v14" heads={[[134, 97, 180]]} />
      </>
    ),
  },
};
