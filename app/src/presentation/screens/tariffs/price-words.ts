import type { CurrentPrice } from '@noonwatt/core/contract';
import { capitalise, type Formats } from '@noonwatt/core/format';
import type { Instant } from '@noonwatt/core/time';

/** The sign of an amount as it is shown: 0 when it is unknown or rounds to nothing. */
export function shownSign(amount: number | null, format: Formats): number {
  const isNothing = amount === null || format.money(amount) === format.money(0);
  return isNothing ? 0 : Math.sign(amount);
}

export function describeExportPrice(
  exportPrice: number | null,
  format: Formats,
): string {
  if (exportPrice === null) return 'The market price has not arrived';
  if (exportPrice === 0) return 'Export pays nothing';
  const verb = exportPrice < 0 ? 'costs' : 'pays';
  return `Export ${verb} ${format.pricePerKwh(Math.abs(exportPrice))}`;
}

interface TileWords {
  label: string;
  value: string;
  detail: string;
}

export function describeCheapTime(
  { cheapWindow, tariffKind }: CurrentPrice,
  now: Instant,
  format: Formats,
): TileWords {
  const label = 'Next cheap window';
  if (cheapWindow && Date.parse(cheapWindow.end) <= now) {
    return { label, value: 'Not known yet', detail: 'The last one is over' };
  }
  if (!cheapWindow) {
    return tariffKind === 'dynamic'
      ? {
          label,
          value: 'Not known yet',
          detail: 'Prices come out each afternoon',
        }
      : { label, value: 'None', detail: 'Your price is the same all day' };
  }
  const { start, end, importPrice } = cheapWindow;
  const about = `about ${format.pricePerKwh(importPrice)}`;
  const isRunning = Date.parse(start) <= now;
  const day = capitalise(format.day(isRunning ? end : start, now));
  return {
    label: isRunning ? 'Cheap now' : label,
    value: isRunning
      ? `Until ${format.time(end)}`
      : format.timeRange(start, end),
    detail: `${day}, ${about}`,
  };
}
