import type { SiteType } from '@noonwatt/core/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { HERO_FLOWS } from '../../constants/theme';
import { SCENE } from './scene';

// The hero is dark in both themes, so the drawings have one palette.
const WALL = '#F8FAFC';
const SHADE = '#CBD5E1';
const ROOF = '#0F172A';
const GLASS = '#60A5FA';
const LAMPLIGHT = '#FDE68A';

interface Placed {
  x: number;
}

function Standing({ x, children }: PropsWithChildren<Placed>): ReactNode {
  return <G transform={`translate(${x} ${SCENE.ground})`}>{children}</G>;
}

export function Pylon({ x }: Placed): ReactNode {
  return (
    <Standing x={x}>
      <Path
        d="M-15 0-5-56v-22l5-11 5 11v22L15 0M-12.5-14 9-34h-18L12.5-14zM-9-34 5-56H-5L9-34M-19-56v-4h38v4M-19-60l14-7H5l14 7M-14-72v-4h28v4"
        fill="none"
        stroke={SHADE}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Standing>
  );
}

const BUILDINGS = {
  home: {
    roof: 'M-56-48-40-82h56v-9h11v9h13l16 34z',
    windows: 'M-37-36h19v17h-19zM18-36h19v17H18z',
    door: 'M-8 0v-33H8V0z',
  },
  business: {
    roof: 'M-52-48-44-82h88l8 34z',
    windows:
      'M-39-39h13v11h-13zM-21-39h13v11h-13zM-39-22h13v11h-13zM-21-22h13v11h-13z',
    door: 'M4 0v-9h35v9zM4-13v-9h35v9zM4-26v-9h35v9z',
  },
};
const PANELS =
  'M-35-76h21.5l-1 10H-39zM-11-76h22l1 10h-24zM13.5-76H35l4 10H14.5zM-40-63.5h25.3l-1 10H-44zM-12.2-63.5h24.4l1 10h-26.4zM14.7-63.5H40l4 10H15.7z';

export function Building({
  x,
  type,
  hasPanels,
}: Placed & { type: SiteType; hasPanels: boolean }): ReactNode {
  const { roof, windows, door } = BUILDINGS[type];
  const rounded = (color: string): object => ({
    fill: color,
    stroke: color,
    strokeWidth: 2,
    strokeLinejoin: 'round',
  });
  return (
    <Standing x={x}>
      <Rect x={-48} y={-48} width={96} height={48} fill={WALL} />
      <Rect x={-48} y={-48} width={96} height={4} fill={SHADE} />
      <Path d={roof} {...rounded(ROOF)} />
      <Path d={windows} {...rounded(LAMPLIGHT)} />
      <Path d={door} fill={GLASS} />
      {hasPanels && <Path d={PANELS} fill={GLASS} />}
    </Standing>
  );
}

const GAUGE_HEIGHT = 28;

export function Battery({ x, soc }: Placed & { soc: number }): ReactNode {
  const level = (GAUGE_HEIGHT * soc) / 100;
  return (
    <Standing x={x}>
      <Rect x={-5} y={-43} width={10} height={6} rx={2} fill={SHADE} />
      <Rect x={-13} y={-40} width={26} height={40} rx={5} fill={WALL} />
      <Rect x={-9} y={-36} width={18} height={32} rx={3} fill={ROOF} />
      <Rect
        x={-7}
        y={-6 - level}
        width={14}
        height={level}
        rx={1.5}
        fill={HERO_FLOWS.battery}
      />
    </Standing>
  );
}

/** A car that is not plugged in is only hinted at. */
export function Car({ x, isThere }: Placed & { isThere: boolean }): ReactNode {
  return (
    <Standing x={x}>
      <G opacity={isThere ? 1 : 0.25}>
        <Path
          d="M-29-6q-3 0-3-4v-7q0-4 4-6l6-9q2-3 6-3H4q4 0 7 3l9 9 10 2q6 1 6 7v4q0 4-3 4z"
          fill={WALL}
        />
        <Path
          d="M-22-23l4-7q1-1 3-1h8v8zM-4-23v-8h8q2 0 4 2l6 6z"
          fill={GLASS}
        />
        {[-17, 21].map(wheel => (
          <Circle
            key={wheel}
            cx={wheel}
            cy={-7}
            r={4.8}
            fill={SHADE}
            stroke={ROOF}
            strokeWidth={4.4}
          />
        ))}
      </G>
    </Standing>
  );
}

export const SUN_HEIGHT = 22;

export function Sun({
  x,
  isShining,
}: Placed & { isShining: boolean }): ReactNode {
  const color = isShining ? HERO_FLOWS.solar : SHADE;
  return (
    <G
      transform={`translate(${x} ${SUN_HEIGHT})`}
      opacity={isShining ? 1 : 0.35}
    >
      <Circle r={10} fill={color} />
      <Path
        d="M0-15v-4M0 15v4M-15 0h-4M15 0h4M-10.6-10.6l-3-3M10.6 10.6l3 3M10.6-10.6l3-3M-10.6 10.6l-3 3"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}
