import { reverse } from 'd3-array';
import type { ChargeSession, Site } from '../contract/index.ts';
import { localDateAt, localTimeAt } from '../time/index.ts';

const toKwh = (wh: number): number => Math.round(wh) / 1000;
const toMoney = (amount: number | null): number | null =>
  amount === null ? null : Number(amount.toFixed(2));

/** Sessions for a spreadsheet: a header, then oldest first, in the site's time. */
export function sessionRows(
  { timezone, currency }: Pick<Site, 'timezone' | 'currency'>,
  newestFirst: ChargeSession[],
): (string | number | null)[][] {
  const toLocal = (iso: string | null): string | null => {
    if (iso === null) return null;
    const at = Date.parse(iso);
    return `${localDateAt(at, timezone)} ${localTimeAt(at, timezone)}`;
  };
  return [
    [
      `Plugged in (${timezone})`,
      `Unplugged (${timezone})`,
      'Energy (kWh)',
      'From own solar (kWh)',
      'Without a price (kWh)',
      `Cost (${currency})`,
      `Saved against charging at once (${currency})`,
    ],
    ...reverse(newestFirst).map(session => [
      toLocal(session.pluggedInAt),
      toLocal(session.unpluggedAt),
      toKwh(session.energyWh),
      toKwh(session.solarWh),
      toKwh(session.unpricedWh),
      toMoney(session.cost),
      toMoney(session.saving),
    ]),
  ];
}
