import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from './artworkColors';
import { HIGHWAY } from './scenery/highway';
import { MovingRoadside } from './scenery/MovingRoadside';
import { PARKING_LOT } from './scenery/parkingLot';
import { SceneryLayer } from './scenery/SceneryLayer';
import { Sky } from './scenery/Sky';
import { STREET } from './scenery/street';

const SCENERIES = { parking_lot: PARKING_LOT, street: STREET, highway: HIGHWAY };

type DriveSetting = keyof typeof SCENERIES;

function CarHood() {
  return (
    <View style={styles.hood}>
      <Svg width="100%" height="100%" viewBox="0 0 360 48" preserveAspectRatio="none">
        <Path d="M14 48Q30 14 84 7q96-12 192 0 54 7 70 41z" fill={colors.learnerCar} />
        <Path d="M96 48l26-44q58-4 116 0l26 44z" fill={colors.white} opacity={0.12} />
        <Path d="M0 48v-6q180-24 360 0v6z" fill={colors.tire} />
      </Svg>
    </View>
  );
}

type Props = { setting: DriveSetting; isMoving: boolean; style?: StyleProp<ViewStyle> };

/** The view from the driver's seat, sized by `style` or else filling its parent. */
export const DriveScenery = memo(function DriveScenery({ setting, isMoving, style }: Props) {
  const scenery = SCENERIES[setting];
  return (
    <View aria-hidden style={[styles.frame, style ?? styles.fill]}>
      <SceneryLayer>
        <Sky />
        {scenery.backdrop}
      </SceneryLayer>
      <MovingRoadside scenery={scenery} isMoving={isMoving} />
      <CarHood />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  fill: { flex: 1 },
  hood: { position: 'absolute', bottom: -1, width: '100%', height: '12%' },
});
