import type {
  Device,
  DeviceAction,
  DeviceReason,
  Rule,
  RuleTerms,
} from '@noonwatt/core/contract';
import {
  countOf,
  formatDuration,
  type Formats,
  formatWeekdays,
} from '@noonwatt/core/format';
import { type Instant, MINUTE } from '@noonwatt/core/time';
import { greatest, sum } from 'd3-array';

/** `state` is what the device then is, and `done` follows its name. */
export const ACTION_WORDS: Record<
  DeviceAction,
  { label: string; state: string; done: string }
> = {
  on: { label: 'On', state: 'On', done: 'switched on' },
  off: { label: 'Off', state: 'Off', done: 'switched off' },
  boost: { label: 'Boost', state: 'Boosted', done: 'boosted' },
  normal: { label: 'Normal', state: 'On', done: 'back to normal' },
};

/** What a device is doing. A report does not tell boost from normal. */
export function presentActionOf({
  kind,
  isOn,
  action,
}: Device): DeviceAction | null {
  if (isOn === null) return null;
  if (!isOn) return 'off';
  if (kind !== 'heat_pump') return 'on';
  return action === 'boost' ? 'boost' : 'normal';
}

/** `On at 1.8 kW` */
export function describeDevice(device: Device, format: Formats): string {
  const action = presentActionOf(device);
  if (action === null) return 'Not reporting';
  const using = format.power(device.powerW);
  if (!device.controllable) return device.powerW ? `Using ${using}` : 'Idle';
  const { state } = ACTION_WORDS[action];
  return action === 'off' ? state : `${state} at ${using}`;
}

/** `On when surplus is above 1.5 kW` */
export function nameRule(rule: RuleTerms, format: Formats): string {
  const when = {
    surplus: `when surplus is above ${format.power(rule.thresholdW)}`,
    price: `when the price is below ${format.price(rule.priceBelow)}`,
    time: `from ${rule.startTime} to ${rule.endTime}`,
  };
  return `${ACTION_WORDS[rule.action].label} ${when[rule.trigger]}`;
}

/** `Weekdays, at most 2 h a day` */
export function describeRuleLimits({ days, maxRuntimeMin }: RuleTerms): string {
  const runtime =
    maxRuntimeMin === null
      ? ''
      : `, at most ${formatDuration(maxRuntimeMin * MINUTE)} a day`;
  return formatWeekdays(days) + runtime;
}

export function quoteRule(
  ruleId: string | null,
  rules: Rule[],
  format: Formats,
): string {
  const rule = rules.find(({ id }) => id === ruleId);
  return rule ? `“${nameRule(rule, format)}”` : 'a rule';
}

export function explainDevice(
  reason: DeviceReason,
  rules: Rule[],
  format: Formats,
  now: Instant,
): string {
  switch (reason.kind) {
    case 'no_rule':
      return rules.length > 0
        ? 'No rule applies right now.'
        : 'Switch it yourself, or add a rule.';
    case 'user_switch':
      return rules.length > 0
        ? 'Switched by hand, until a rule next starts or ends.'
        : 'Switched by hand.';
    case 'grid_limit':
      return 'Waiting for room under the grid limit.';
    case 'rule':
      return `Following ${quoteRule(reason.ruleId, rules, format)}.`;
    case 'runtime_used':
      return `Today's runtime is used up for ${quoteRule(reason.ruleId, rules, format)}.`;
    case 'override':
      return `Following your override until ${format.dayTime(reason.until, now)}.`;
    case 'resting':
      return `It was just switched, and will be ${ACTION_WORDS[reason.next].done} at ${format.time(reason.until)}.`;
  }
}

export function summariseDevices(
  devices: Device[],
  format: Formats,
): { eyebrow: string; title: string; detail?: string } {
  const hungriest = greatest(devices, ({ todayWh }) => todayWh ?? 0);
  const eyebrow = `${countOf(devices.length, 'device')}, using ${format.power(sum(devices, ({ powerW }) => powerW))}`;
  if (!hungriest?.todayWh)
    return { eyebrow, title: 'No use measured yet today' };
  return {
    eyebrow,
    title: `${format.energy(sum(devices, ({ todayWh }) => todayWh))} used today`,
    detail:
      devices.length > 1
        ? `${hungriest.name} took the most: ${format.energy(hungriest.todayWh)}.`
        : undefined,
  };
}
