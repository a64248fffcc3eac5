import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../colors';
import type { Placement } from '../geometry';
import { Box, Placed, Stroke } from './primitives';

export const CAR_LENGTH = 29;

const BODY = 'M-8-8q0-6.5 6-6.5h4q6 0 6 6.5v18q0 4.5-4.5 4.5h-7q-4.5 0-4.5-4.5z';
const MIRRORS = 'M-9.4-3.6l1.2-.5M9.4-3.6l-1.2-.5';
export const WINDSHIELD = 'M-6-5.5q6-3 12 0l-1.2 5q-4.8-1.4-9.6 0z';
export const REAR_WINDOW = 'M-4.8 7.5q4.8 1 9.6 0l.7 3.2q-5.5 1.6-11 0z';

// Each zero-length segment is drawn as a dot by the round line cap.
const LIGHTS = {
  brake: { d: 'M-5.5 14h.1M5.5 14h.1', color: colors.red },
  leftSignal: { d: 'M-7.5-12h.1M-7.5 13h.1', color: colors.amber },
  hazard: { d: 'M-7.5-12h.1M-7.5 13h.1M7.5-12h.1M7.5 13h.1', color: colors.amber },
};

export type CarLights = keyof typeof LIGHTS;

type CarProps = Placement & { color?: string; lights?: CarLights };

/** Seen from above, like every vehicle here but `CarSideView`; it faces up at angle 0. */
export function Car({ color = colors.learnerCar, lights, ...placement }: CarProps) {
  const outline = color === colors.learnerCar ? colors.white : colors.curb;
  return (
    <Placed {...placement}>
      <Stroke d={MIRRORS} color={outline} width={1.8} />
      <Path d={BODY} fill={color} stroke={outline} strokeWidth={1.2} />
      <Path d={WINDSHIELD + REAR_WINDOW} fill={colors.ink} opacity={0.72} />
      <Stroke d="M-5.5-11.3l2-1M5.5-11.3l-2-1" color={colors.lamp} width={1.7} />
      {lights && <Stroke {...LIGHTS[lights]} width={11} opacity={0.35} />}
      {lights && <Stroke {...LIGHTS[lights]} width={5} />}
    </Placed>
  );
}

export function OtherCar(placement: Placement) {
  return <Car {...placement} color={colors.otherCar} />;
}

/** The learner's car with its front wheels showing, turned by `wheelAngle`. */
export function SteeredCar({ wheelAngle, ...placement }: Placement & { wheelAngle: number }) {
  return (
    <Placed {...placement}>
      <Stroke d="M-8.5 6v5M8.5 6v5" color={colors.curb} width={3.6} />
      <Car x={0} y={0} />
      {[-9, 9].map((x) => (
        <Placed key={x} x={x} y={-8} angle={wheelAngle}>
          <Box width={4.4} height={11} radius={1.4} color={colors.route} />
        </Placed>
      ))}
    </Placed>
  );
}

export function Truck(placement: Placement) {
  return (
    <Placed {...placement}>
      <Box y={-17} width={19} height={15} radius={4} color={colors.roof} />
      <Box y={-19} width={14} height={4} radius={1.5} color={colors.ink} />
      <Box y={6} width={22} height={35} radius={2} color={colors.concrete} />
      <Stroke d="M-5-8v28M0-8v28M5-8v28" color={colors.curb} width={1} />
    </Placed>
  );
}

export function Ambulance(placement: Placement) {
  return (
    <Placed {...placement}>
      <Circle cy={-5} r={19} fill={colors.red} opacity={0.3} />
      <Box width={21} height={40} radius={5} color={colors.white} />
      <Path d="M-8-14q8-3 16 0l-1 5h-14z" fill={colors.ink} />
      <Stroke d="M-7-5h14" color={colors.signRed} width={4} cap="butt" />
      <Stroke d="M0 2v14M-6 5.5l12 7M6 5.5l-12 7" color={colors.signBlue} width={3.4} cap="butt" />
      <Stroke d="M-14-5h-6M14-5h6M-14-11l-4-4M14-11l4-4M-14 1l-4 4M14 1l4 4" color={colors.red} />
    </Placed>
  );
}

/** Seen from behind, as a following driver sees it. */
export function SchoolBus(placement: Placement) {
  return (
    <Placed {...placement}>
      <Stroke d="M-14 20v6M14 20v6" color={colors.ink} width={7} />
      <Path d="M-22 22v-36q0-11 11-11h22q11 0 11 11v36z" fill={colors.route} />
      <Path d="M-18-11h9v12h-9zM-6-11h12v12h-12zM9-11h9v12h-9z" fill={colors.ink} />
      <Stroke d="M-22 7h44M-22 12h44M-22 21h44M-6-18h12" color={colors.ink} />
      <Stroke d="M-14-18h.1M14-18h.1" color={colors.red} width={17} opacity={0.45} />
      <Stroke d="M-14-18h.1M14-18h.1" color={colors.signRed} width={8} />
    </Placed>
  );
}

export function Streetcar(placement: Placement) {
  return (
    <Placed {...placement}>
      <Box width={24} height={72} radius={8} color={colors.signRed} outline={colors.white} />
      <Box y={1} width={14} height={52} color={colors.concrete} />
      <Stroke d="M-7-30q7-3 14 0M-7 31h14" color={colors.ink} width={3} />
      <Stroke d="M-7 4h14M0-18l5 6-5 6-5-6z" color={colors.road} width={1.4} />
      <Stroke d="M12-22v10M12 14v10" color={colors.route} width={4} cap="butt" />
    </Placed>
  );
}

/** Faces right; the origin is on the ground between the wheels. */
export function CarSideView(placement: Placement) {
  return (
    <Placed {...placement}>
      <Path
        d="M-31-10v-8q0-4 4-5l5-1 7-9q2-2 5-2h13q3 0 5 2l9 10 10 2q5 1 5 6v5q0 3-3 3h-57q-3 0-3-3z"
        fill={colors.learnerCar}
      />
      <Path d="M-17-23.5l6-8h6v8zM-2-31.5h6l8 8h-14z" fill={colors.sky} />
      <Stroke d="M27-17.5l3 1" color={colors.lamp} width={3} />
      <Stroke d="M-29.5-19v3" color={colors.red} width={3} />
      <G fill={colors.concrete} stroke={colors.ink} strokeWidth={4}>
        <Circle cx={-18} cy={-7} r={5} />
        <Circle cx={19} cy={-7} r={5} />
      </G>
    </Placed>
  );
}
