import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { SUN } from '../constants/theme';

/** Noonwatt's mark: the sun at the top of its arc. */
export function Mark({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={40} r={15} fill={SUN} />
      <Path
        d="M48 10v7M27 19l5 5M69 19l-5 5M18 40h7M71 40h7"
        stroke={SUN}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M10 82a46 46 0 0 1 19-28M86 82a46 46 0 0 0-19-28M28 82h40"
        fill="none"
        stroke={color}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
