import type { Charger, ChargerPriority, Site } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { Choice } from '../../../components';
import { hasPrices } from '../plan/timeline-prices';

const W_PER_KW = 1000;

interface Situation {
  charger: Charger;
  site: Pick<Site, 'hasSolar' | 'pvKwp'>;
  /** Any that is switched on. */
  hasSchedules?: boolean;
  format: Formats;
}

export const PRIORITY_NAMES: Record<ChargerPriority, string> = {
  solar_only: 'Solar only',
  solar_cheap: 'Solar + cheap',
  fastest: 'Fastest',
};

function explainSolarOnly({ charger, site, format }: Situation): string {
  return site.hasSolar
    ? `Follows the solar surplus from ${format.power(charger.minPowerW)}. Buys only for a schedule.`
    : 'With no solar here, charges only for a schedule.';
}

function explainSolarCheap({ charger, site }: Situation): string {
  if (charger.hasCheapTime) {
    return site.hasSolar
      ? 'Follows the surplus, and takes full power in cheap time.'
      : 'With no solar here, takes full power in cheap time.';
  }
  const whyNot = hasPrices(charger.plan.timeline)
    ? 'Your prices have no cheap time.'
    : 'With no prices, there is no cheap time yet.';
  return site.hasSolar
    ? `Follows the surplus. ${whyNot}`
    : 'With no solar or cheap time here, charges only for a schedule.';
}

/** Each with a line that is true for this site. */
export function priorityChoices(
  situation: Situation,
): Choice<ChargerPriority>[] {
  const aside = situation.hasSchedules ? ' Sets schedules aside.' : '';
  const choices: Omit<Choice<ChargerPriority>, 'label'>[] = [
    {
      value: 'solar_only',
      icon: 'white-balance-sunny',
      detail: explainSolarOnly(situation),
    },
    {
      value: 'solar_cheap',
      icon: 'piggy-bank-outline',
      detail: explainSolarCheap(situation),
    },
    {
      value: 'fastest',
      icon: 'flash',
      detail: `Full power whenever the car is plugged in.${aside}`,
    },
  ];
  return choices.map(choice => ({
    ...choice,
    label: PRIORITY_NAMES[choice.value],
  }));
}

/** Null unless these settings would never charge the car. */
export function whyNeverCharging({
  charger,
  site,
  hasSchedules,
  format,
}: Situation): string | null {
  const { priority, minPowerW, gridLimitW, hasCheapTime } = charger;
  const least = format.power(minPowerW);
  if (gridLimitW !== null && gridLimitW < minPowerW && !site.hasSolar) {
    return `The grid limit of ${format.power(gridLimitW)} is below the ${least} that the charger needs.`;
  }
  const buys =
    priority === 'fastest' ||
    hasSchedules ||
    (priority === 'solar_cheap' && hasCheapTime);
  if (buys) return null;
  const remedy = 'Add a schedule, or choose Fastest.';
  if (!site.hasSolar) {
    const lacks =
      priority === 'solar_cheap' ? 'no solar and no cheap time' : 'no solar';
    return `This site has ${lacks} to wait for. ${remedy}`;
  }
  const isTooSmall = site.pvKwp > 0 && site.pvKwp * W_PER_KW < minPowerW;
  return isTooSmall
    ? `The panels never give the ${least} that the charger needs. ${remedy}`
    : null;
}
