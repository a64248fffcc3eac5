import { Path, type PathProps } from 'react-native-svg';

type Props = Pick<PathProps, 'opacity' | 'strokeDasharray' | 'transform' | 'fill'> & {
  d: string;
  color: string;
  width: number;
};

/** A stroked path with round caps and joins, unfilled by default. */
export function Line({ color, width, fill = 'none', ...pathProps }: Props) {
  return (
    <Path
      {...pathProps}
      fill={fill}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
