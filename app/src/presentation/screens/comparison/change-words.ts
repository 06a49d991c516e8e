import type { Both, ShownChange } from '@noonwatt/core/comparison';
import type { Formats } from '@noonwatt/core/format';

/** Which way is good news. More export or battery use is neither. */
export type Better = 'less' | 'more' | 'neither';

/** `text` is the change as it is shown: one that rounds to nothing has no sign. */
export function toneOfChange(
  text: string,
  better: Better,
): 'good' | 'bad' | 'text' {
  const [sign] = /^[+−]/.exec(text) ?? [];
  if (!sign || better === 'neither') return 'text';
  return (sign === '+') === (better === 'more') ? 'good' : 'bad';
}

export function formatterOf(
  { isMoney }: { isMoney: boolean },
  format: Formats,
): Formats['energy'] {
  return isMoney ? format.money : format.energy;
}

/** `+2.4 kWh (+25%)` */
export function describeChange(
  { difference, percent }: Pick<ShownChange, 'difference' | 'percent'>,
  subject: { isMoney: boolean },
  format: Formats,
): string {
  const size = format.signed(difference, formatterOf(subject, format));
  return percent === null
    ? size
    : `${size} (${format.signed(percent, format.percent)})`;
}

/** From the base's figure to the period's: `12 kWh → 15 kWh`. */
export function describeShift(
  { base, period }: Both<number | null>,
  figure: Formats['energy'],
): string {
  return `${figure(base)} → ${figure(period)}`;
}
