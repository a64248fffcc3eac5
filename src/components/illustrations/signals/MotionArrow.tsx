import { useTheme } from '../../../theme/ThemeContext';
import { Line } from '../shapes/Line';

/** `angle` is clockwise from pointing up, in degrees. */
type ArrowHead = [x: number, y: number, angle: number];

type Props = { d: string; heads: ArrowHead[]; color?: string; isDotted?: boolean };

export function MotionArrow({ d, heads, color, isDotted = false }: Props) {
  const theme = useTheme();
  const arrowColor = color ?? theme.primary.fill;
  return (
    <>
      <Line d={d} color={arrowColor} width={5} strokeDasharray={isDotted ? [0.1, 9] : undefined} />
      {heads.map(([x, y, angle]) => (
        <Line
          key={`${x},${y}`}
          d="M0-8l6.5 10h-13z"
          transform={`translate(${x} ${y}) rotate(${angle})`}
          color={arrowColor}
          fill={arrowColor}
          width={3}
        />
      ))}
    </>
  );
}
