import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Cloud } from '../shapes/landscape';

export function Sky() {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.sky} />
          <Stop offset="1" stopColor={colors.glass} />
        </LinearGradient>
      </Defs>
      <Rect x={-180} y={-210} width={360} height={211} fill={`url(#${gradientId})`} />
      <Circle cx={92} cy={-140} r={32} fill={colors.white} opacity={0.2} />
      <Circle cx={92} cy={-140} r={21} fill={colors.paleYellow} />
      <G opacity={0.9}>
        <Cloud x={-104} y={-146} scale={1.2} />
        <Cloud x={122} y={-116} scale={0.9} />
        <Cloud x={22} y={-84} scale={0.55} />
      </G>
    </>
  );
}
