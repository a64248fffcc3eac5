import { View, type DimensionValue } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { ROAD_TEST_SPOTS } from './spot/roadTestSpots';
import { STATE_SPOTS } from './spot/stateSpots';

const SPOT_SCENES = { ...ROAD_TEST_SPOTS, ...STATE_SPOTS };

type SpotPictureName = keyof typeof SPOT_SCENES;

type Props = { name: SpotPictureName; width?: DimensionValue };

/** A 4:3 vignette with a transparent background. */
export function SpotPicture({ name, width = 160 }: Props) {
  const theme = useTheme();
  const { accent, drawing } = SPOT_SCENES[name];
  return (
    <View aria-hidden style={{ width, aspectRatio: 4 / 3 }}>
      <Svg width="100%" height="100%" viewBox="0 0 160 120">
        {/* A translucent fill shows on cards and tinted panels, where the opaque tint would not. */}
        <G fill={theme[accent].fill} fillOpacity={0.14}>
          <Circle cx={80} cy={58} r={53} />
          <Circle cx={21} cy={27} r={6} />
          <Circle cx={13} cy={44} r={3} />
          <Circle cx={145} cy={68} r={4} />
        </G>
        {drawing}
      </Svg>
    </View>
  );
}
