import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Badge } from '../shapes/Badge';
import { Conifer, Tower, Tree } from '../shapes/landscape';
import { Line } from '../shapes/Line';
import { CarRear, CarSide, SteeringWheel } from '../shapes/vehicles';
import type { SpotScene } from './spotScene';
import { Clipboard, Examiner, RoadStrip, SpeechBubble, Star, Waveform } from './spotShapes';

/** Pictures for the two test levels and for the steps of test day. */
export const ROAD_TEST_SPOTS = {
  city: {
    accent: 'primary',
    drawing: (
      <>
        <Tower x={90} y={94} scale={0.9} color={colors.otherCar} />
        <Rect x={52} y={28} width={27} height={66} rx={3} fill={colors.lightBlue} />
        <Rect x={28} y={50} width={28} height={44} rx={3} fill={colors.brick} />
        <Rect x={100} y={44} width={26} height={50} rx={3} fill={colors.laneYellow} />
        <Line
          d="M61 38h1m7 0h1m-9 10h1m7 0h1m-9 10h1m7 0h1M37 60h1m8 0h1M37 70h1m8 0h1M108 54h1m8 0h1m-10 10h1m8 0h1"
          color={colors.white}
          width={4.5}
        />
        <Tree x={131} y={94} scale={0.38} />
        <RoadStrip />
        <CarSide x={78} y={99} scale={0.64} />
      </>
    ),
  },
  highway: {
    accent: 'primary',
    drawing: (
      <>
        <Path d="M27 56q20-20 53-4 30-18 53 4 2 20-12 36H39Q25 76 27 56z" fill={colors.lawn} />
        <Conifer x={34} y={76} scale={0.42} />
        <Conifer x={128} y={76} scale={0.36} />
        <Line d="M70 52h20l52 56H18z" color={colors.road} fill={colors.road} width={4} />
        <Line
          d="M76 54L58 108M84 54l18 54"
          color={colors.white}
          width={2}
          strokeDasharray={[6, 7]}
        />
        <Line d="M70.5 53L23 107" color={colors.laneYellow} width={1.8} />
        <Line d="M54 62V28h52v34" color={colors.otherCar} width={3} />
        <Rect x={60} y={16} width={40} height={24} rx={5} fill={colors.green} />
        <Line d="M71 34V22m-4 4l4-4 4 4M89 34V22m-4 4l4-4 4 4" color={colors.white} width={2.5} />
        <CarRear x={80} y={105} scale={0.46} />
      </>
    ),
  },
  check_in: {
    accent: 'primary',
    drawing: (
      <>
        <Rect
          x={30}
          y={30}
          width={96}
          height={62}
          rx={9}
          fill={colors.white}
          stroke={colors.concrete}
          strokeWidth={2}
        />
        <Path d="M29 45v-6q0-10 10-10h78q10 0 10 10v6z" fill={colors.learnerCar} />
        <Rect x={39} y={53} width={28} height={31} rx={5} fill={colors.glass} />
        <Path d="M43 84q0-12 10-12t10 12z" fill={colors.slate} />
        <Circle cx={53} cy={64} r={6.5} fill={colors.slate} />
        <Line d="M77 58h36M77 68h26M77 78h16" color={colors.concrete} width={4.5} />
        <Badge kind="check" x={122} y={88} />
      </>
    ),
  },
  declaration: {
    accent: 'primary',
    drawing: (
      <>
        <Clipboard x={74} y={62}>
          <Line d="M-16-21h32M-16-11h32M-16-1H4" color={colors.concrete} width={4} />
          <Line
            d="M-17 25c12-18 9-20 5-2 4-8 7-6 8 0q4-5 7-1t9 0"
            color={colors.brandBlue}
            width={2.4}
          />
        </Clipboard>
        <G transform="translate(90 84) rotate(38)">
          <Path d="M0 0l-5.5-13h11z" fill={colors.sandstone} />
          <Path d="M0 1l-2.5-6h5z" fill={colors.tire} />
          <Path d="M-5.5-13v-36h11v36z" fill={colors.laneYellow} />
          <Path d="M-5.5-49v-4a5.5 5.5 0 0 1 11 0v4z" fill={colors.red} />
        </G>
      </>
    ),
  },
  vehicle_check: {
    accent: 'primary',
    drawing: (
      <>
        <RoadStrip />
        <CarRear x={80} y={99} />
        <Line d="M48 71h2M110 71h2" color={colors.laneYellow} width={6.5} />
        <Line
          d="M35 71h-9m11-9l-7-5m7 23l-7 5M125 71h9m-11-9l7-5m-7 23l7 5"
          color={colors.amber}
          width={3}
        />
        <Badge kind="check" x={108} y={33} />
      </>
    ),
  },
  opening_statement: {
    accent: 'primary',
    drawing: (
      <>
        <Examiner x={58} y={104} scale={1.12} />
        <Clipboard x={84} y={91} scale={0.36}>
          <Line d="M-14-14h28M-14 2h28M-14 18H2" color={colors.concrete} width={7} />
        </Clipboard>
        <SpeechBubble x={110} y={34} scale={0.84}>
          <Waveform />
        </SpeechBubble>
      </>
    ),
  },
  drive: {
    accent: 'primary',
    drawing: (
      <>
        <Rect x={26} y={20} width={108} height={60} rx={14} fill={colors.glass} />
        <Path d="M26 46h108v30H26z" fill={colors.lawn} />
        <Path d="M77 46h6l36 30H41z" fill={colors.road} />
        <Line d="M79 49l-1 3m-2 5l-2 6" color={colors.laneYellow} width={2} />
        <Tree x={43} y={56} scale={0.27} />
        <Tree x={116} y={58} scale={0.3} />
        <Rect
          x={26}
          y={20}
          width={108}
          height={60}
          rx={14}
          fill="none"
          stroke={colors.learnerCar}
          strokeWidth={5}
        />
        <Rect x={20} y={72} width={120} height={20} rx={10} fill={colors.learnerCar} />
        <Line d="M102 82h22" color={colors.brandBlueDark} width={6} />
        <Circle cx={60} cy={85} r={22} fill={colors.tire} />
        <SteeringWheel x={60} y={85} scale={0.62} />
      </>
    ),
  },
  result: {
    accent: 'success',
    drawing: (
      <>
        <Clipboard x={76} y={62}>
          <Line d="M-17-18l3 3 6-7M-17 0l3 3 6-7M-17 18l3 3 6-7" color={colors.green} width={3.2} />
          <Line d="M0-18h16M0 0h16M0 18h10" color={colors.concrete} width={4} />
        </Clipboard>
        <Path d="M101 86l-4 23 8-3 5 5 5-5 8 3-4-23z" fill={colors.red} />
        <Circle cx={110} cy={79} r={17} fill={colors.laneYellow} />
        <Star x={110} y={79.5} scale={0.5} color={colors.white} />
      </>
    ),
  },
} satisfies Record<string, SpotScene>;
