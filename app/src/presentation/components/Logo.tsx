import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { SUN } from '../constants/theme';

/** Noonwatt's mark: the noon sun, with a bolt in it. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={48} r={24} fill={SUN} />
      <Path
        d="M48 7v8M48 81v8M7 48h8M81 48h8M19 19l5.7 5.7M77 77l-5.7-5.7M77 19l-5.7 5.7M19 77l5.7-5.7"
        stroke={SUN}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M51.5 32 38 51h9l-2.5 13L58 45h-9z" fill="white" />
    </Svg>
  );
}
