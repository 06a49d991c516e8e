import type { SavingsFigures, Site } from '@noonwatt/core/contract';
import { type Formats, listOf } from '@noonwatt/core/format';
import { shownSign } from '../tariffs/price-words';

/** The figure that the answer, the chart and the months speak of. */
export type LeadFigure = 'savings' | 'importCost';

export const LEAD_NAMES: Record<LeadFigure, string> = {
  savings: 'Savings',
  importCost: 'Import cost',
};

/** Where savings can only ever be zero, the cost is the news. */
export function leadFigureOf(
  { hasSolar, hasBattery }: Pick<Site, 'hasSolar' | 'hasBattery'>,
  { savings }: SavingsFigures,
  format: Formats,
): LeadFigure {
  const canSave = hasSolar || hasBattery || shownSign(savings, format) !== 0;
  return canSave ? 'savings' : 'importCost';
}

/** `when` ends the sentence: `in 2025`. */
export function answerOf(
  { savings, importCost }: SavingsFigures,
  lead: LeadFigure,
  when: string,
  format: Formats,
): { title: string; detail: string } {
  if (lead === 'importCost') {
    return {
      title:
        importCost === null
          ? `Costs ${when} are not known`
          : `Your power cost ${format.money(importCost)} ${when}`,
      detail:
        'Savings count what solar panels and a battery spare you, and this site has neither.',
    };
  }
  const detail =
    'Measured against buying all the power you used from the grid, at the same prices, with no solar and no battery.';
  if (savings === null)
    return { title: `Savings ${when} are not known`, detail };
  const title =
    shownSign(savings, format) < 0
      ? `You paid ${format.money(-savings)} extra ${when}`
      : `You saved ${format.money(savings)} ${when}`;
  return { title, detail };
}

/** `€50.67 saved`. Null for a month with no prices. */
export function summariseMonth(
  figures: SavingsFigures,
  lead: LeadFigure,
  format: Formats,
): { text: string; tone: 'good' | 'text' } | null {
  const amount = figures[lead];
  if (amount === null) return null;
  if (lead === 'importCost')
    return { text: format.money(amount), tone: 'text' };
  const sign = shownSign(amount, format);
  return {
    text: `${format.money(Math.abs(amount))} ${sign < 0 ? 'extra' : 'saved'}`,
    tone: sign > 0 ? 'good' : 'text',
  };
}

export function describeUnpriced(
  figures: SavingsFigures,
  format: Formats,
): string | null {
  const amounts = [
    { wh: figures.unpricedConsumptionWh, of: 'consumption' },
    { wh: figures.unpricedWh, of: 'import and export' },
  ]
    .filter(({ wh }) => wh > 0)
    .map(({ wh, of }) => `${format.energy(wh)} of ${of}`);
  return amounts.length === 0
    ? null
    : `Costs and savings leave out ${listOf(amounts)}, for which there is no tariff or market price.`;
}
