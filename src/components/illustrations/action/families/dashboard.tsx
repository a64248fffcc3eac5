import { Circle, Path } from 'react-native-svg';

import { colors } from '../colors';
import type { Side } from '../geometry';
import { Panel } from '../parts/controls';
import { CheckMark, Prohibition } from '../parts/marks';
import { Icon, Mirrored, Placed, Stroke, type SymbolName } from '../parts/primitives';
import { Car, REAR_WINDOW, WINDSHIELD } from '../parts/vehicles';
import type { Scenes } from '../scene';

const CENTRE = { x: 80, y: 60 };
const SIGNAL_ARROW = 'M88 51h16v-13l26 22-26 22v-13h-16z';

function drawLitSymbol(name: SymbolName, color: string) {
  return (
    <Panel>
      <Icon {...CENTRE} name={name} size={100} color={color} />
    </Panel>
  );
}

function drawSwitchedOffSymbol(name: SymbolName) {
  return (
    <Panel>
      <Icon {...CENTRE} name={name} size={66} color={colors.curb} />
      <Prohibition {...CENTRE} radius={49} />
    </Panel>
  );
}

function drawTurnSignal(litSide: Side) {
  return (
    <Panel>
      {(['left', 'right'] as const).map((side) => (
        <Mirrored key={side} side={side}>
          {side === litSide && <Circle cx={110} cy={60} r={31} fill={colors.green} opacity={0.2} />}
          {side === litSide && (
            <Stroke
              d="M145 60h6M138 37l6-6M138 83l6 6M116 24l1-8M116 96l1 8"
              color={colors.green}
              width={3.5}
            />
          )}
          <Path d={SIGNAL_ARROW} fill={side === litSide ? colors.green : colors.unlit} />
        </Mirrored>
      ))}
    </Panel>
  );
}

function drawSignalOff() {
  return (
    <Panel>
      <Path
        d="M85 53h13v-11l21 18-21 18v-11h-13zM75 53h-13v-11l-21 18 21 18v-11h13z"
        fill={colors.green}
      />
      <Prohibition {...CENTRE} radius={49} />
    </Panel>
  );
}

/** The symbol is level with its window, since the two symbols alone look alike. */
function drawDefroster(name: SymbolName, windowPath: string, windowY: number) {
  return (
    <Panel>
      <Icon x={42} y={windowY} name={name} size={60} color={colors.amber} />
      <Stroke d={`M74 ${windowY}h20m-7-7l7 7-7 7`} color={colors.amber} width={4} />
      <Placed x={123} y={60} scale={2.5}>
        <Car x={0} y={0} />
        <Path d={windowPath} fill={colors.amber} stroke={colors.route} strokeWidth={1.2} />
      </Placed>
    </Panel>
  );
}

export const dashboardScenes: Scenes = {
  vehicle_check_horn: () => (
    <Panel>
      <Icon x={68} y={60} name="bugle" size={84} color={colors.route} />
      <Stroke d="M119 46q7 12 0 24M130 37q13 21 0 42" width={4} />
    </Panel>
  ),
  vehicle_check_wipers: () => drawLitSymbol('wiper', colors.route),
  vehicle_check_washer: () => drawLitSymbol('wiper-wash', colors.blue),
  vehicle_check_headlights: () => drawLitSymbol('car-light-dimmed', colors.green),
  vehicle_check_high_beams: () => drawLitSymbol('car-light-high', colors.blue),
  vehicle_check_hazard_lights: () => drawLitSymbol('hazard-lights', colors.red),
  prepare_seat_belt: () => drawLitSymbol('seatbelt', colors.red),
  centre_headlights_off: () => drawSwitchedOffSymbol('car-light-dimmed'),
  hazards_off_before_leaving: () => drawSwitchedOffSymbol('hazard-lights'),
  hazards_on_while_stopped: () => (
    <Panel>
      <Icon {...CENTRE} name="hazard-lights" size={84} color={colors.red} />
      <Stroke d="M52 38l-10-7M42 56l-12-4M108 38l10-7M118 56l12-4" color={colors.amber} width={4} />
      <CheckMark x={136} y={96} scale={1.2} />
    </Panel>
  ),
  vehicle_check_left_signal: () => drawTurnSignal('left'),
  vehicle_check_right_signal: () => drawTurnSignal('right'),
  vehicle_check_signal_off: drawSignalOff,
  cancel_turn_signal: drawSignalOff,
  vehicle_check_front_defroster: () => drawDefroster('car-defrost-front', WINDSHIELD, 44),
  vehicle_check_rear_defogger: () => drawDefroster('car-defrost-rear', REAR_WINDOW, 82),
};
