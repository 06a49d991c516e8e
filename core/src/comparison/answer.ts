import type {
  ChangePart,
  ComparedFlow,
  Comparison,
} from '../contract/index.ts';
import {
  capitalise,
  formatDate,
  formatPeriod,
  type Formats,
} from '../format/index.ts';
import type { Period } from '../time/index.ts';
import { EVERYTHING_ELSE } from './parts.ts';
import { roundParts, roundTo } from './rounding.ts';
import { type Both, forBoth } from './sides.ts';

/** Within this, two totals are called about the same. */
const SAME_WITHIN_PERCENT = 0.5;
const SAME_WITHIN_WH = 5;
/** A second cause is named only if it is this large beside the first. */
const LEAST_SHARE_OF_MAIN_CAUSE = 0.1;
const SIGNIFICANT_DIGITS = 3;

const VERBS: Record<ComparedFlow, string> = {
  consumption: 'used',
  solar: 'produced',
  import: 'imported',
  export: 'exported',
  batteryCharge: 'stored',
  batteryDischarge: 'drew',
};

/** The shortest names that tell two periods apart: "January" and "December". */
export function shortNames(periods: Both<Period>): Both<string> {
  const { period, base } = periods;
  const isOneYear = period.from.slice(0, 4) === base.from.slice(0, 4);
  const areNeighbours = period.from === base.to || period.to === base.from;
  const needsYear = !isOneYear && !areNeighbours;
  return forBoth(side => {
    const { unit, from } = periods[side];
    if (unit === 'day') {
      return formatDate(from, needsYear ? 'date' : 'weekdayDate');
    }
    const name = formatPeriod(periods[side]);
    return needsYear ? name : name.replace(/ \d{4}/g, '');
  });
}

export interface ShownParts {
  parts: ChangePart[];
  totalWh: number;
}

/** The parts of the change, rounded alike so that they add up on screen. */
export function shownParts({ parts, change }: Comparison): ShownParts {
  const changes = parts.map(part => part.wh);
  const total = change.consumption.wh ?? 0;
  const largest = Math.max(...[total, ...changes].map(Math.abs));
  // Energy shows in kWh with three digits, and with no more than two decimals.
  const digits = String(Math.round(largest)).length;
  const decimals = Math.max(-3, Math.min(-1, SIGNIFICANT_DIGITS - digits));
  const rounded = roundParts(changes, total, decimals);
  return {
    parts: parts.map((part, index) => ({ ...part, wh: rounded[index] ?? 0 })),
    totalWh: roundTo(total, decimals),
  };
}

export interface Answer {
  /** "You used 35 kWh (12%) more than in December." */
  headline: string;
  /** "The heat pump added 60 kWh; the car took 30 kWh less." */
  causes: string | null;
}

export function answerOf(comparison: Comparison, format: Formats): Answer {
  const { basis, change, base } = comparison;
  if (!basis) {
    return { headline: 'These periods share no measured time.', causes: null };
  }
  const shown = shownParts(comparison);
  const { percent } = change[basis.flow];
  // The same figure as under the parts, unless that rounds the change away.
  const wh = shown.totalWh || (change[basis.flow].wh ?? 0);
  const you = `You ${VERBS[basis.flow]}`;
  const then = `${base.unit === 'day' ? 'on' : 'in'} ${shortNames(comparison).base}`;
  const isSame =
    Math.abs(wh) < SAME_WITHIN_WH ||
    Math.abs(percent ?? Infinity) < SAME_WITHIN_PERCENT;
  const share =
    percent === null ? '' : ` (${format.percent(Math.abs(percent))})`;
  const size = format.energy(Math.abs(wh)) + share;
  return {
    headline: isSame
      ? `${you} about the same as ${then}.`
      : `${you} ${size} ${wh > 0 ? 'more' : 'less'} than ${then}.`,
    causes: causesOf(shown.parts, format),
  };
}

function causesOf(parts: ChangePart[], format: Formats): string | null {
  const [main] = parts;
  if (!main?.wh || parts.length === 1) return null;
  const least = LEAST_SHARE_OF_MAIN_CAUSE * Math.abs(main.wh);
  const clauses = parts
    .slice(0, 2)
    .filter(part => Math.abs(part.wh) >= least)
    .map(part => {
      const size = format.energy(Math.abs(part.wh));
      const did = part.wh > 0 ? `added ${size}` : `took ${size} less`;
      return `${inSentence(part)} ${did}`;
    });
  return `${capitalise(clauses.join('; '))}.`;
}

/** "Heat pump" reads as "the heat pump"; "Anna's PC" stays as it was typed. */
function inSentence({ key, name }: ChangePart): string {
  if (key === EVERYTHING_ELSE.key) return name.toLowerCase();
  const isCommonNoun = /^(?![Tt]he |[Mm]y |[Oo]ur )[A-Za-z][a-z -]+$/.test(
    name,
  );
  return isCommonNoun ? `the ${name.toLowerCase()}` : name;
}
