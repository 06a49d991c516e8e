import type { Charger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName, Text } from '../../../components';
import { HERO_FLOWS, SPACE, withOpacity } from '../../../constants/theme';
import { useSite, useTheme } from '../../../hooks';

const SIZE = 100;
/** Larger text would not fit in the ring. */
const MOST_TEXT_GROWTH = 1.1;
const STROKE = 7;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE / 2;
const ROUND = 2 * Math.PI * RADIUS;
const RING = {
  cx: CENTRE,
  cy: CENTRE,
  r: RADIUS,
  strokeWidth: STROKE,
  fill: 'none',
};

const ICONS: Record<NonNullable<Charger['state']>, IconName> = {
  idle: 'power-plug-off-outline',
  plugged: 'car-electric',
  charging: 'lightning-bolt',
  paused: 'pause',
  fault: 'alert-outline',
};

/** Toward the schedule's target, from 0 to 1. Null without one. */
function progressOf({
  plan,
  reason,
  session,
}: Charger): { share: number; targetWh: number } | null {
  const targetWh =
    reason?.kind === 'target_met' ? reason.targetWh : plan.outlook?.targetWh;
  if (!targetWh || !session) return null;
  return { share: Math.min(1, session.energyWh / targetWh), targetWh };
}

/** The charger's state, within a ring that fills toward the target. */
export function ChargeRing({ charger }: { charger: Charger }): ReactNode {
  const { format } = useSite();
  const { inverse } = useTheme().colors;
  const isCharging = charger.state === 'charging';
  const progress = progressOf(charger);
  const filled = progress?.share ?? Number(isCharging);
  return (
    <View style={styles.frame} accessible={progress !== null}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={withOpacity(inverse, 0.18)} />
        {filled > 0 && (
          <Circle
            {...RING}
            stroke={HERO_FLOWS.car}
            strokeLinecap="round"
            strokeDasharray={[filled * ROUND, ROUND]}
          />
        )}
      </Svg>
      <Icon
        name={ICONS[charger.state ?? 'fault']}
        size={progress ? 'md' : 'xl'}
        color={isCharging ? HERO_FLOWS.car : inverse}
      />
      {progress && (
        <>
          <Text
            variant="heading"
            tone="inverse"
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
          >
            {format.percent(Math.floor(100 * progress.share))}
          </Text>
          <Text
            variant="caption"
            tone="inverseMuted"
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
            style={styles.target}
          >
            of {format.energy(progress.targetWh)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  target: { marginBottom: SPACE.sm },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
