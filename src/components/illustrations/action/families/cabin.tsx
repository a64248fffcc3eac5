import { Path } from 'react-native-svg';

import { colors } from '../colors';
import { Arrow } from '../parts/arrows';
import { Panel } from '../parts/controls';
import { Prohibition } from '../parts/marks';
import { Box, Icon, Stroke } from '../parts/primitives';
import { Car } from '../parts/vehicles';
import type { Scenes } from '../scene';

function drawWindow(isOpening: boolean) {
  return (
    <Panel>
      <Path
        d="M16 60l32-42q4-5 11-5h42q7 0 7 7v78q0 9-9 9h-74q-9 0-9-9z"
        fill={colors.learnerCar}
      />
      <Path d="M26 60l28-37q2-3 6-3h41v40z" fill={colors.ink} />
      <Path
        d={isOpening ? 'M26 60l8.3-11h66.7v11z' : 'M26 60l25.7-34h49.3v34z'}
        fill={colors.glass}
      />
      <Stroke d="M84 73h14" width={5} />
      <Stroke d="M17 92h90" color={colors.learnerCarShade} width={3} cap="butt" />
      <Arrow points={isOpening ? '134,24 134,70' : '134,86 134,40'} width={8} />
    </Panel>
  );
}

export const cabinScenes: Scenes = {
  vehicle_check_open_window: () => drawWindow(true),
  prepare_close_window: () => drawWindow(false),
  vehicle_check_unlock_door: () => (
    <Panel>
      <Car x={46} y={60} scale={3} />
      <Stroke d="M70 47l17 24" color={colors.route} width={6} />
      <Icon x={122} y={56} name="lock-open-variant" size={54} color={colors.route} />
    </Panel>
  ),
  prepare_adjust_mirrors: () => (
    <Panel>
      <Stroke d="M80 0v18" color={colors.unlit} width={6} />
      <Box x={80} y={30} width={88} height={30} radius={12} color={colors.unlit} />
      <Box x={80} y={30} width={80} height={22} radius={9} color={colors.glass} />
      <Path
        d="M14 106v-22l12 6q0-22 22-22h18q12 0 12 14v6q0 16-18 16h-28z"
        fill={colors.learnerCar}
      />
      <Box x={52} y={86} width={42} height={26} radius={11} color={colors.glass} />
      <Stroke d="M58 36l10-12M68 36l10-12M42 92l10-12M52 92l10-12" width={2.5} />
      <Arrow points="106,84 134,84" width={4} isDoubleHeaded />
      <Arrow points="120,70 120,98" width={4} isDoubleHeaded />
    </Panel>
  ),
  prepare_silence_phone: () => (
    <Panel>
      <Box x={80} y={60} width={60} height={102} radius={12} color={colors.concrete} />
      <Box x={80} y={60} width={53} height={95} radius={9} color={colors.ink} />
      <Stroke d="M73 19h14M71 101h18" color={colors.unlit} width={2.5} />
      <Icon x={80} y={60} name="bell" size={30} />
      <Prohibition x={80} y={60} radius={21} />
    </Panel>
  ),
  prepare_camera_away_from_cabin: () => (
    <Panel>
      <Path d="M124 66l36-24v48z" fill={colors.route} opacity={0.3} />
      <Icon x={38} y={68} name="account-multiple" size={54} color={colors.curb} />
      <Icon x={104} y={66} name="video" size={56} />
      <Arrow points="70,38 98,14 124,32" radius={30} />
    </Panel>
  ),
  reverse_without_camera: () => (
    <Panel>
      <Box
        x={80}
        y={60}
        width={118}
        height={78}
        radius={8}
        color={colors.ink}
        outline={colors.curb}
      />
      <Stroke
        d="M36 92l16-30h8M124 92l-16-30h-8M44 77h9M116 77h-9"
        color={colors.green}
        width={3}
      />
      <Icon x={80} y={50} name="camera" size={36} />
      <Prohibition x={80} y={60} radius={49} />
    </Panel>
  ),
};
