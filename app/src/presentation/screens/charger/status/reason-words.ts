import type { Charger, ChargerReason } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { Instant } from '@noonwatt/core/time';
import { upcoming } from '../plan/outlook-words';
import { pricesVary } from '../plan/timeline-prices';

interface Explanation {
  title: string;
  detail?: string;
}

interface Situation {
  charger: Charger;
  hasSolar: boolean;
  format: Formats;
  now: Instant;
}

const UNTIL_RELEASED = 'Until you unplug or go back to automatic.';

/** What the priority waits for, when nothing else has a claim on the car. */
function explainWaiting(
  { surplusW, neededW }: { surplusW: number; neededW: number },
  { charger, hasSolar, format, now }: Situation,
): Explanation {
  const cheap = charger.plan.blocks.find(
    ({ reason }) => reason === 'cheap_time',
  );
  const cheapFrom = cheap && upcoming(cheap.start, format, now);
  if (surplusW > 0) {
    return {
      title: `Surplus is ${format.power(surplusW)}; the car needs ${format.power(neededW)}`,
      detail: cheapFrom && `Cheap power starts at ${cheapFrom}.`,
    };
  }
  if (cheapFrom) return { title: `Waiting for cheap power at ${cheapFrom}` };
  if (hasSolar) {
    return {
      title: 'Waiting for spare solar power',
      detail: `The car starts once there is ${format.power(neededW)} of surplus.`,
    };
  }
  return charger.priority === 'solar_cheap' && charger.hasCheapTime
    ? { title: 'Waiting for the next cheap time' }
    : { title: 'Nothing is set to charge the car' };
}

function explainHurry(due: string, { charger }: Situation): Explanation {
  return charger.plan.outlook?.onTime === false
    ? { title: `Getting in all it can by ${due}` }
    : { title: `Charging now, to be sure of ${due}` };
}

function explainReason(
  reason: ChargerReason,
  situation: Situation,
): Explanation {
  const { charger, format, now } = situation;
  const at = (when: string): string => upcoming(when, format, now);
  const goesByPrice = pricesVary(charger.plan.timeline);
  switch (reason.kind) {
    case 'fault':
      return { title: 'The charger reports a fault' };
    case 'unplugged':
      return { title: 'No car is plugged in' };
    case 'user_start':
      return { title: 'Started by hand', detail: UNTIL_RELEASED };
    case 'user_stop':
      return { title: 'Stopped by hand', detail: UNTIL_RELEASED };
    case 'fastest':
      return { title: 'As fast as it can', detail: 'The priority is Fastest.' };
    case 'car_not_drawing':
      return {
        title: 'The car is not taking power',
        detail: 'It may be full, or have a charge limit or timer of its own.',
      };
    case 'grid_limit':
      return {
        title: `Held back by the ${format.power(reason.limitW)} grid limit`,
        detail: 'The car carries on when the site uses less.',
      };
    case 'override_charge':
      return { title: `On until ${at(reason.until)}, as you set in the plan` };
    case 'override_pause':
      return { title: `Off until ${at(reason.until)}, as you set in the plan` };
    case 'cheap_time':
      return { title: `Power is cheap until ${at(reason.until)}` };
    case 'planned':
      return goesByPrice
        ? {
            title: `Taking the cheapest power before ${at(reason.dueAt)}`,
          }
        : { title: `Getting ready for ${at(reason.dueAt)}` };
    case 'last_chance':
      return Date.parse(reason.dueAt) > now
        ? explainHurry(at(reason.dueAt), situation)
        : { title: `Catching up on the target for ${at(reason.dueAt)}` };
    case 'manual_mode':
      return { title: 'Optimisation is manual, so the schedule does not run' };
    case 'planning':
      return { title: `Finding the best times before ${at(reason.dueAt)}` };
    case 'waiting_for_price':
    case 'waiting_for_block':
      return goesByPrice && reason.kind === 'waiting_for_price'
        ? { title: `Waiting for cheaper power at ${at(reason.startAt)}` }
        : { title: `The plan starts the car at ${at(reason.startAt)}` };
    case 'waiting_for_sun':
      return { title: `Waiting for the sun, due at ${at(reason.startAt)}` };
    case 'surplus':
      return {
        title: `Following ${format.power(reason.surplusW)} of solar surplus`,
      };
    case 'surplus_starting':
      return {
        title: `Surplus is ${format.power(reason.surplusW)}, enough for the car`,
        detail: 'It starts once that has lasted a minute.',
      };
    case 'passing_cloud':
      return {
        title: 'Riding out a dip in the surplus',
        detail: `The car stops if it stays under ${format.power(reason.neededW)} for 3 minutes.`,
      };
    case 'too_little_surplus':
      return explainWaiting(reason, situation);
    case 'target_met':
      return { title: `Ready: the ${format.energy(reason.targetWh)} is in` };
  }
}

/** Why the car is charging or not, in one sentence that is true just now. */
export function explainCharger(situation: Situation): Explanation {
  const { reason, state, shouldCharge, isLimited, gridLimitW } =
    situation.charger;
  if (!reason) return { title: 'The gateway has lost sight of the charger' };
  const explanation = explainReason(reason, situation);
  const isCharging = state === 'charging';
  if (shouldCharge !== isCharging && reason.kind !== 'car_not_drawing') {
    return {
      title: `Waiting for the car to ${shouldCharge ? 'start' : 'stop'}`,
      detail: `${explanation.title}.`,
    };
  }
  if (!isLimited) return explanation;
  const limit = situation.format.power(gridLimitW);
  return {
    ...explanation,
    detail: `Slowed to stay under the ${limit} grid limit.`,
  };
}

/** What can still be said while the installation is silent. */
export function explainSilence({
  plan,
  hold,
  session,
  optimisationMode,
}: Charger): Explanation {
  const hasFallback =
    plan.outlook && session && hold !== 'stop' && optimisationMode === 'auto';
  return {
    title: 'The charger is out of reach',
    detail: hasFallback
      ? 'If only its link is down, the gateway starts the car by itself, in time for the schedule.'
      : 'These are its last figures.',
  };
}
