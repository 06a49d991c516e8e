import type { Charger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName, Text } from '../../../components';
import { HERO_FLOWS, withOpacity } from '../../../constants/theme';
import { useSite, useTheme } from '../../../hooks';

const SIZE = 92;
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

/** From 0 to 1, toward the schedule's target. Null without one. */
function progressOf({ plan, reason, session }: Charger): number | null {
  if (reason?.kind === 'target_met') return 1;
  if (!plan.outlook || !session) return null;
  return Math.min(1, session.energyWh / plan.outlook.targetWh);
}

/** The charger's state, within a ring that fills toward the target. */
export function ChargeRing({ charger }: { charger: Charger }): ReactNode {
  const { format } = useSite();
  const { inverse } = useTheme().colors;
  const isCharging = charger.state === 'charging';
  const progress = progressOf(charger);
  const filled = progress ?? Number(isCharging);
  const percent =
    progress === null ? null : format.percent(Math.floor(100 * progress));
  return (
    <View
      style={styles.frame}
      {...(percent
        ? {
            accessible: true,
            role: 'img',
            'aria-label': `${percent} of the target`,
          }
        : { 'aria-hidden': true })}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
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
        size="lg"
        color={isCharging ? HERO_FLOWS.car : inverse}
      />
      {percent && (
        <Text variant="label" tone="inverse">
          {percent}
        </Text>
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
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
