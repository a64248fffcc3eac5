import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { palette } from '../../theme/tokens';
import { LOGO_GEOMETRY } from './logoGeometry';

type Props = { size: number };

export function AppLogo({ size }: Props) {
  const { canvasSize, cornerRadius, arrowPath, arrowStrokeWidth } = LOGO_GEOMETRY;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${canvasSize} ${canvasSize}`}>
        <Rect width={canvasSize} height={canvasSize} rx={cornerRadius} fill={palette.brandBlue} />
        <Path
          d={arrowPath}
          fill="none"
          stroke={palette.laneYellow}
          strokeWidth={arrowStrokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
