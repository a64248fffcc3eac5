import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Badge } from '../shapes/Badge';
import { Cloud } from '../shapes/landscape';
import { Line } from '../shapes/Line';
import { CarSide } from '../shapes/vehicles';
import type { SpotScene } from './spotScene';
import { Phone, RoadStrip, SpeechBubble, Star, TrafficCone, Waveform } from './spotShapes';

/** Pictures for empty, paused and error states. */
export const STATE_SPOTS = {
  no_results: {
    accent: 'primary',
    drawing: (
      <>
        <Line
          d="M30 34l30-8 30 8 30-8v60l-30 8-30-8-30 8z"
          color={colors.lawn}
          fill={colors.lawn}
          width={4}
        />
        <Path d="M60 24l30 8v64l-30-8z" fill={colors.lightFoliage} />
        <Line
          d="M38 82q4-22 20-18t18-14"
          color={colors.white}
          width={3}
          strokeDasharray={[0.1, 6.5]}
        />
        <Line d="M112 78l17 18" color={colors.slate} width={10} />
        <Circle
          cx={95}
          cy={60}
          r={23}
          fill={colors.white}
          stroke={colors.learnerCar}
          strokeWidth={7}
        />
        <Line d="M88 53l14 14m0-14L88 67" color={colors.otherCar} width={4.5} />
      </>
    ),
  },
  no_starred: {
    accent: 'primary',
    drawing: (
      <>
        <Rect x={40} y={34} width={76} height={30} rx={8} fill={colors.lightBlue} />
        <Rect
          x={30}
          y={44}
          width={96}
          height={48}
          rx={9}
          fill={colors.white}
          stroke={colors.concrete}
          strokeWidth={2}
        />
        <Circle cx={51} cy={68} r={12} fill={colors.learnerCar} />
        <Line d="M48 63.5l8 4.5-8 4.5z" color={colors.white} fill={colors.white} width={2} />
        <Line d="M72 63h26M72 74h40" color={colors.concrete} width={5} />
        <Star x={119} y={40} scale={1.1} />
      </>
    ),
  },
  no_attempts: {
    accent: 'test',
    drawing: (
      <>
        <RoadStrip />
        <Line d="M104 96V24" color={colors.otherCar} width={4} />
        <Rect
          x={106}
          y={24}
          width={36}
          height={27}
          fill={colors.white}
          stroke={colors.slate}
          strokeWidth={1.5}
        />
        <Path
          d="M106 24h9v9h-9zm18 0h9v9h-9zm-9 9h9v9h-9zm18 0h9v9h-9zm-27 9h9v9h-9zm18 0h9v9h-9z"
          fill={colors.slate}
        />
        <CarSide x={57} y={98} scale={0.76} />
      </>
    ),
  },
  all_mastered: {
    accent: 'success',
    drawing: (
      <>
        <Line d="M57 32H43q-1 24 19 26M103 32h14q1 24-19 26" color={colors.amber} width={5} />
        <Path d="M75 68h10l3 22H72z" fill={colors.amber} />
        <Path d="M58 22h44q3 0 3 3v22a25 27 0 0 1-50 0V25q0-3 3-3z" fill={colors.laneYellow} />
        <Star x={80} y={46} scale={0.62} color={colors.white} />
        <Rect x={58} y={87} width={44} height={15} rx={5} fill={colors.learnerCar} />
        <Line d="M73 94.5h14" color={colors.glass} width={3} />
        <Star x={124} y={74} scale={0.36} />
        <Star x={38} y={72} scale={0.28} />
      </>
    ),
  },
  microphone_off: {
    accent: 'primary',
    drawing: (
      <>
        <Line d="M53 56a25 25 0 0 0 50 0M78 82v15M64 98h28" color={colors.otherCar} width={5.5} />
        <Rect x={62} y={18} width={32} height={54} rx={16} fill={colors.learnerCar} />
        <Line d="M72 34h12M72 43h12M72 52h12" color={colors.glass} width={3} />
        <Badge kind="cross" x={112} y={82} />
      </>
    ),
  },
  speech_unavailable: {
    accent: 'primary',
    drawing: (
      <>
        <SpeechBubble x={78} y={54} scale={1.4}>
          <Waveform />
        </SpeechBubble>
        <Badge kind="alert" x={116} y={82} />
      </>
    ),
  },
  sound_off: {
    accent: 'primary',
    drawing: (
      <>
        <Rect x={38} y={45} width={26} height={30} rx={6} fill={colors.slate} />
        <Line
          d="M60 47l26-19v64L60 73z"
          color={colors.learnerCar}
          fill={colors.learnerCar}
          width={6}
        />
        <Line d="M99 48q7 12 0 24M110 39q13 21 0 42" color={colors.otherCar} width={5} />
        <Badge kind="cross" x={114} y={86} />
      </>
    ),
  },
  paused: {
    accent: 'primary',
    drawing: (
      <>
        <RoadStrip />
        <CarSide x={80} y={98} scale={0.92} />
        <Badge kind="pause" x={80} y={32} scale={1.2} />
      </>
    ),
  },
  breakdown: {
    accent: 'primary',
    drawing: (
      <>
        <RoadStrip />
        <Cloud x={126} y={43} scale={0.62} color={colors.otherCar} />
        <Circle cx={133} cy={52} r={4.5} fill={colors.otherCar} />
        <Circle cx={129} cy={66} r={3} fill={colors.otherCar} />
        <Line
          d="M110 74l11-19q4 2 3 6l-10 14z"
          color={colors.learnerCar}
          fill={colors.learnerCar}
          width={2}
        />
        <CarSide x={88} y={98} scale={0.86} />
        <TrafficCone x={29} y={99} scale={0.8} />
      </>
    ),
  },
  storage_error: {
    accent: 'error',
    drawing: (
      <>
        <Phone x={78} y={60}>
          {[8, -5, -18].map((y) => (
            <G key={y} transform={`translate(0 ${y})`}>
              <Path d="M-15 0v9a15 5.5 0 0 0 30 0V0z" fill={colors.learnerCar} />
              <Ellipse rx={15} ry={5.5} fill={colors.lightBlue} />
            </G>
          ))}
        </Phone>
        <Badge kind="alert" x={108} y={84} />
      </>
    ),
  },
  download: {
    accent: 'primary',
    drawing: (
      <>
        <Cloud x={112} y={48} scale={1} color={colors.lightBlue} />
        <Phone x={72} y={62}>
          <SpeechBubble x={0} y={-8} scale={0.54}>
            <Waveform />
          </SpeechBubble>
          <Line d="M-13 24h26" color={colors.paleConcrete} width={5} />
          <Line d="M-13 24H3" color={colors.green} width={5} />
        </Phone>
        <Badge kind="download" x={114} y={60} />
      </>
    ),
  },
} satisfies Record<string, SpotScene>;
