import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { ChartSeries } from './chart-model';
import { isFilled } from './chart-scales';
import { Hatch, paintOf } from './Plot';

const SIZE = 12;
const SQUARE = 'M3,0H9Q12,0,12,3V9Q12,12,9,12H3Q0,12,0,9V3Q0,0,3,0Z';
const DASH = 'M1,6H11';

export function Swatch({ series }: { series: ChartSeries }): ReactNode {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Path d={isFilled(series) ? SQUARE : DASH} {...paintOf(series)} />
    </Svg>
  );
}

export function HatchSwatch({ isGap }: { isGap: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      {isGap && <Path d={SQUARE} fill={colors.border} />}
      <Hatch path={SQUARE} color={colors.muted} />
    </Svg>
  );
}
