import {
  ACTIONS_BY_KIND,
  type Charger,
  type Device,
  type OverrideDraft,
  type PlanBlock,
  type Rule,
  type Site,
} from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import { DAY, type Instant } from '@noonwatt/core/time';
import type { IconName } from '../../components';
import { DEVICE_LOOKS } from '../../constants/device-looks';

/** What it takes to put a block into words. */
export interface Wording {
  format: Formats;
  now: Instant;
  site: Pick<Site, 'hasCharger' | 'hasBattery'>;
  devices: Device[];
  rules: Rule[];
  charger: Pick<Charger, 'state' | 'hold'> | undefined;
}

export const BLOCK_ACTIONS: Record<
  PlanBlock['action'],
  { does: string; order: string; icon: IconName }
> = {
  charge: {
    does: 'charges',
    order: 'Charge at full power',
    icon: 'lightning-bolt',
  },
  pause: { does: 'does not charge', order: 'Do not charge', icon: 'pause' },
  auto: {
    does: 'follows your use',
    order: 'Store solar and cover your use',
    icon: 'home-battery-outline',
  },
  hold: { does: 'holds its charge', order: 'Hold its charge', icon: 'pause' },
  grid_charge: {
    does: 'charges from the grid',
    order: 'Fill up from the grid',
    icon: 'transmission-tower-export',
  },
  on: { does: 'is on', order: 'Keep on', icon: 'power-plug-outline' },
  off: { does: 'is off', order: 'Keep off', icon: 'power-plug-off-outline' },
  boost: { does: 'is boosted', order: 'Boost', icon: 'fire' },
  normal: {
    does: 'runs as normal',
    order: 'Run as normal',
    icon: 'thermostat',
  },
};

export function subjectOf(
  { target, targetId }: PlanBlock,
  { devices }: Wording,
): { name: string; icon: IconName } {
  if (target === 'charger')
    return { name: 'Car', icon: 'car-electric-outline' };
  if (target === 'battery')
    return { name: 'Battery', icon: 'home-battery-outline' };
  const device = devices.find(({ id }) => id === targetId);
  return {
    name: device?.name ?? 'Device',
    icon: DEVICE_LOOKS[device?.kind ?? 'socket'].icon,
  };
}

/** `Battery stores solar` */
export function nameBlock(block: PlanBlock, wording: Wording): string {
  const { name } = subjectOf(block, wording);
  if (block.action === 'auto' && block.reason === 'surplus')
    return `${name} stores solar`;
  if (block.reason === 'own_use') return `${name} covers your use`;
  return `${name} ${BLOCK_ACTIONS[block.action].does}`;
}

/** `Now–15:30`, or `22:00–23:00 tomorrow` for a block of a day or more. */
export function timeBlock(
  { start, end }: PlanBlock,
  { format, now }: Wording,
): string {
  const from = Math.max(Date.parse(start), now);
  const until =
    Date.parse(end) - from < DAY ? format.time(end) : format.dayTime(end, now);
  return `${from === now ? 'Now' : format.time(from)}–${until}`;
}

/** `4.2 kWh, to 85%` */
function measureBlock(
  { energyWh, endSoc }: PlanBlock,
  { format }: Wording,
): string | null {
  if (!energyWh) return null;
  return (
    format.energy(energyWh) +
    (endSoc === null ? '' : `, to ${format.percent(endSoc)}`)
  );
}

function explainRule(rule: Rule | undefined, format: Formats): string {
  if (rule?.trigger === 'surplus')
    return `Your rule: surplus above ${format.power(rule.thresholdW)}`;
  if (rule?.trigger === 'price')
    return `Your rule: price below ${format.price(rule.priceBelow)}`;
  return 'Your rule for this time';
}

/** The car is planned for even while it cannot charge. This says what it takes. */
export function conditionOf(
  { action }: PlanBlock,
  { charger }: Wording,
): string | null {
  if (action !== 'charge') return null;
  if (charger?.state === 'idle') return 'It runs once the car is plugged in';
  if (charger?.state === 'fault')
    return "It runs once the charger's fault clears";
  return charger?.hold === 'stop'
    ? 'It runs once the charger is back to automatic'
    : null;
}

export function explainBlock(block: PlanBlock, wording: Wording): string {
  const { reason, ruleId } = block;
  const { rules, format } = wording;
  const explanations: Record<PlanBlock['reason'], string> = {
    override: 'Your override',
    cheapest: 'In time for its schedule, at the least cost',
    last_chance: 'No time to wait before the car is due',
    surplus: 'Spare solar is expected',
    cheap_time: 'Power is cheap',
    own_use: 'Saves buying from the grid',
    dearer_later: 'Power is dearer later',
    car_charging: 'So that it does not empty into the car',
    user_command: 'Set by hand',
    rule: explainRule(
      rules.find(({ id }) => id === ruleId),
      format,
    ),
  };
  return conditionOf(block, wording) ?? explanations[reason];
}

/** When and how much on one line, and why on the next. */
export function detailBlock(block: PlanBlock, wording: Wording): string {
  const facts = [timeBlock(block, wording), measureBlock(block, wording)];
  return `${facts.filter(Boolean).join(' · ')}\n${explainBlock(block, wording)}`;
}

/** All that a user may have a block's target do during it. */
export function overridesFor(
  { target, targetId, start, end }: PlanBlock,
  devices: Device[],
): OverrideDraft[] {
  switch (target) {
    case 'charger':
      return (['pause', 'charge'] as const).map(action => ({
        target,
        start,
        end,
        action,
      }));
    case 'battery':
      return (['auto', 'hold', 'grid_charge'] as const).map(action => ({
        target,
        start,
        end,
        action,
      }));
    case 'device': {
      const kind = devices.find(({ id }) => id === targetId)?.kind ?? 'socket';
      return ACTIONS_BY_KIND[kind].map(action => ({
        target,
        targetId,
        start,
        end,
        action,
      }));
    }
  }
}
