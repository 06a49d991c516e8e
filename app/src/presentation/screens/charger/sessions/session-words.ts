import type { ChargeSession, ChargeTotals } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import { DAY } from '@noonwatt/core/time';
import { shownSign } from '../../tariffs/price-words';

export function solarShareOf(
  { solarWh, energyWh }: ChargeTotals,
  format: Formats,
): string {
  return format.percent((100 * solarWh) / energyWh);
}

/** `12.4 kWh · 63% solar` */
export function describeEnergy(totals: ChargeTotals, format: Formats): string {
  const energy = format.energy(totals.energyWh);
  return totals.solarWh > 0
    ? `${energy} · ${solarShareOf(totals, format)} solar`
    : energy;
}

/** Against charging at once. Nothing, where that is unknown or rounds to zero. */
export function describeSaving(
  { saving }: ChargeTotals,
  format: Formats,
): { text: string; tone: 'good' | 'muted' } | null {
  if (saving === null || shownSign(saving, format) === 0) return null;
  return saving > 0
    ? { text: `Saved ${format.money(saving)}`, tone: 'good' }
    : { text: `${format.money(-saving)} more`, tone: 'muted' };
}

/** `18:05–07:20`, with the last day too when the car stayed longer than one. */
export function describeTimes(
  { pluggedInAt, unpluggedAt }: ChargeSession,
  format: Formats,
): string {
  const start = format.time(pluggedInAt);
  if (unpluggedAt === null) return `since ${start}`;
  return Date.parse(unpluggedAt) - Date.parse(pluggedInAt) < DAY
    ? format.timeRange(pluggedInAt, unpluggedAt)
    : `${start} to ${format.date(unpluggedAt, 'dayMonth')} ${format.time(unpluggedAt)}`;
}

/** `412 kWh for €61.20` */
export function totalsHeadline(
  { energyWh, cost }: ChargeTotals,
  format: Formats,
): string {
  const energy = format.energy(energyWh);
  if (cost === null) return `${energy} charged`;
  return shownSign(cost, format) < 0
    ? `${energy}, earning ${format.money(-cost)}`
    : `${energy} for ${format.money(cost)}`;
}

export function totalsFigures(
  totals: ChargeTotals,
  format: Formats,
): Record<string, string> {
  const { energyWh, unpricedWh, solarWh, cost, saving } = totals;
  const savingSign = shownSign(saving, format);
  const savingLabel =
    savingSign > 0 ? 'Saved by good timing' : 'More than charging at once';
  const pricedKwh = (energyWh - unpricedWh) / 1000;
  return {
    ...(cost !== null && {
      'Average price': format.pricePerKwh(cost / pricedKwh),
    }),
    ...(solarWh > 0 && { 'From solar': solarShareOf(totals, format) }),
    ...(saving !== null &&
      savingSign !== 0 && { [savingLabel]: format.money(Math.abs(saving)) }),
  };
}
