import { Circle } from 'react-native-svg';

import { colors } from '../colors';
import { buildArc } from '../geometry';
import { Arrow } from '../parts/arrows';
import { BrakePedal, GearSelector, HandBrake, Panel, type Gear } from '../parts/controls';
import { Prohibition } from '../parts/marks';
import { Icon } from '../parts/primitives';
import { Car } from '../parts/vehicles';
import type { Scenes } from '../scene';

function drawGear(gear: Gear) {
  return (
    <Panel>
      <GearSelector x={80} y={60} gear={gear} />
    </Panel>
  );
}

function drawParkingBrake(isSet: boolean) {
  return (
    <Panel>
      <Icon
        x={36}
        y={34}
        name="car-brake-parking"
        size={isSet ? 48 : 38}
        color={isSet ? colors.red : colors.curb}
      />
      {!isSet && <Prohibition x={36} y={34} radius={24} />}
      <HandBrake x={64} y={98} scale={1.1} isRaised={isSet} />
      <Arrow points={isSet ? '134,84 134,44' : '134,36 134,76'} width={7} />
    </Panel>
  );
}

function drawBrakePedal(isPressed: boolean) {
  return (
    <Panel>
      <BrakePedal x={56} y={62} scale={1.1} isPressed={isPressed} />
      <Arrow points={isPressed ? '70,12 70,38' : '94,58 94,28'} width={7} />
      <Car x={135} y={60} scale={1.5} lights={isPressed ? 'brake' : undefined} />
    </Panel>
  );
}

function drawIgnition(isOn: boolean) {
  const keyCentre = { x: 46, y: 64 };
  return (
    <Panel>
      <Circle cx={keyCentre.x} cy={keyCentre.y} r={24} fill={colors.ink} stroke={colors.unlit} />
      <Icon {...keyCentre} name="key-variant" size={32} />
      <Arrow points={isOn ? buildArc(keyCentre, 34, -70, 40) : buildArc(keyCentre, 34, 50, -60)} />
      <Icon
        x={119}
        y={62}
        name="engine"
        size={isOn ? 56 : 42}
        color={isOn ? colors.green : colors.curb}
      />
      {!isOn && <Prohibition x={119} y={62} radius={30} />}
    </Panel>
  );
}

export const drivingControlScenes: Scenes = {
  select_park_gear: () => drawGear('P'),
  select_reverse_gear: () => drawGear('R'),
  select_neutral_gear: () => drawGear('N'),
  select_drive_gear: () => drawGear('D'),
  vehicle_check_stay_in_park: () => (
    <Panel>
      <GearSelector x={60} y={60} gear="P" />
      <Icon x={126} y={32} name="lock" size={38} color={colors.route} />
    </Panel>
  ),
  centre_shift_to_park: () => (
    <Panel>
      <GearSelector x={64} y={60} gear="P" />
      <Arrow points="124,96 124,34" width={7} />
    </Panel>
  ),
  secure_car_at_roadside: () => (
    <Panel>
      <GearSelector x={38} y={60} scale={0.85} gear="P" />
      <Icon x={100} y={32} name="car-brake-parking" size={38} color={colors.red} />
      <HandBrake x={113} y={96} scale={0.85} isRaised />
      <Arrow points="142,52 142,28" />
    </Panel>
  ),
  vehicle_check_parking_brake: () => drawParkingBrake(true),
  centre_set_parking_brake: () => drawParkingBrake(true),
  depart_release_parking_brake: () => drawParkingBrake(false),
  release_parking_brake_before_leaving: () => drawParkingBrake(false),
  vehicle_check_press_brake: () => drawBrakePedal(true),
  press_brake_during_manoeuvre: () => drawBrakePedal(true),
  vehicle_check_release_brake: () => drawBrakePedal(false),
  vehicle_check_start_engine: () => drawIgnition(true),
  centre_engine_off: () => drawIgnition(false),
};
