import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Badge } from '../shapes/Badge';
import { Line } from '../shapes/Line';
import { CarRear, CarSide } from '../shapes/vehicles';
import { MotionArrow } from './MotionArrow';
import { SIGNAL_CANVAS, type SignalScene } from './signalScene';

const MIRROR_TRANSFORM = `translate(${SIGNAL_CANVAS.width} 0) scale(-1 1)`;

const leftTurnArrow = <MotionArrow d="M54 96V70q0-18-18-18H24" heads={[[22, 52, -90]]} />;

const leftLaneArrow = <MotionArrow d="M84 72H46" heads={[[44, 72, -90]]} color={colors.white} />;

const twoLaneRoad = (
  <>
    <Path d="M38 0h84l26 120H12z" fill={colors.road} />
    <Path d="M43 0h1.5L21.5 120H19zM117 0h-1.5l23 120h2.5z" fill={colors.otherCar} />
    <Line d="M80 5v10m0 11v12m0 12v8m0 28v8m0 12v14" color={colors.concrete} width={3} />
  </>
);

/** The examiner's gestures that say where or how fast to drive. */
export const DIRECTION_SIGNALS: Record<string, SignalScene> = {
  signal_turn_left: {
    hands: [{ pose: 'pointingLeft', x: 104, y: 58, size: 80 }],
    foreground: leftTurnArrow,
  },
  signal_turn_right: {
    hands: [{ pose: 'pointingRight', x: 56, y: 58, size: 80 }],
    foreground: <G transform={MIRROR_TRANSFORM}>{leftTurnArrow}</G>,
  },
  signal_go_straight: {
    background: (
      <>
        <Path d="M62 0h36l38 120H24z" fill={colors.road} />
        <Path d="M65.5 0H67L33.5 120H31zM94.5 0H93l33.5 120h2.5z" fill={colors.otherCar} />
      </>
    ),
    hands: [{ pose: 'backOfHand', x: 78, y: 83, size: 68 }],
    foreground: <MotionArrow d="M80 44V20" heads={[[80, 18, 0]]} color={colors.white} />,
  },
  signal_stop: {
    background: (
      <>
        <Line
          d="M61 14h38l27 27v38l-27 27H61L34 79V41z"
          color={colors.red}
          fill={colors.red}
          width={6}
        />
        <Line
          d="M62.2 17h35.6L123 42.2v35.6L97.8 103H62.2L37 77.8V42.2z"
          color={colors.white}
          width={2.2}
        />
      </>
    ),
    hands: [{ pose: 'palmOut', x: 81, y: 60, size: 70 }],
  },
  signal_slow_down: {
    background: (
      <>
        <Circle
          cx={124}
          cy={80}
          r={24}
          fill={colors.tire}
          stroke={colors.otherCar}
          strokeWidth={3}
        />
        <Line d="M124 64a16 16 0 0 1 13 25" color={colors.slate} width={4} />
        <Line d="M111 89a16 16 0 0 1 6-23" color={colors.lightFoliage} width={4} />
        <Line d="M124 81l-10 2" color={colors.white} width={3} />
        <Circle cx={124} cy={81} r={4} fill={colors.white} />
      </>
    ),
    hands: [{ pose: 'palmDown', x: 60, y: 40, size: 86, rotation: -14 }],
    foreground: (
      <MotionArrow
        d="M44 79v18M72 79v18"
        heads={[
          [44, 99, 180],
          [72, 99, 180],
        ]}
      />
    ),
  },
  signal_turn_around: {
    hands: [{ pose: 'pointingUp', x: 74, y: 70, size: 84 }],
    foreground: (
      <MotionArrow d="M110 39c8-2 14-6 14-12 0-19-72-19-72 0q0 8 14 12" heads={[[68, 39.5, 104]]} />
    ),
  },
  signal_change_lane_left: {
    background: twoLaneRoad,
    hands: [{ pose: 'backOfHand', x: 109, y: 68, size: 60, rotation: -10 }],
    foreground: leftLaneArrow,
  },
  signal_change_lane_right: {
    background: twoLaneRoad,
    hands: [{ pose: 'backOfHand', x: 50, y: 68, size: 60, rotation: 10 }],
    foreground: <G transform={MIRROR_TRANSFORM}>{leftLaneArrow}</G>,
  },
  signal_pull_over: {
    background: (
      <>
        <Path d="M104 66h56v54h-36z" fill={colors.lawn} />
        <Path d="M101 66h15l32 54h-28z" fill={colors.paleConcrete} />
        <Path d="M98 66h5l21 54h-10z" fill={colors.otherCar} />
        <Path d="M0 66h100l17 54H0z" fill={colors.road} />
        <CarRear x={36} y={108} scale={0.66} />
      </>
    ),
    hands: [{ pose: 'pointingDown', x: 107, y: 42, size: 70 }],
    foreground: <MotionArrow d="M70 104q8-12 22-13" heads={[[94, 91, 85]]} color={colors.white} />,
  },
  signal_back_up: {
    background: <CarSide x={108} y={110} scale={0.72} />,
    hands: [{ pose: 'thumbUp', x: 76, y: 42, size: 72, rotation: -75 }],
    foreground: <MotionArrow d="M62 96H30" heads={[[26, 96, -90]]} isDotted />,
  },
  signal_all_good: {
    hands: [{ pose: 'thumbUp', x: 72, y: 60, size: 90 }],
    foreground: <Badge kind="check" x={120} y={30} scale={1.1} />,
  },
};
