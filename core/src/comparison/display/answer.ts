import type {
  ChangePart,
  ComparedFlow,
  Comparison,
} from '../../contract/index.ts';
import {
  capitalise,
  formatDate,
  formatPeriod,
  type Formats,
} from '../../format/index.ts';
import { dayCountOf, type Period } from '../../time/index.ts';
import { EVERYTHING_ELSE } from '../breakdown/parts.ts';
import { type Both, forBoth } from '../sides.ts';
import { LEAST_SHOWN_WH, shownChange, shownParts } from './shown-figures.ts';

/** Within this, two totals are called about the same. */
export const SAME_WITHIN_PERCENT = 1;
/** A second cause is named only if it is this large beside the first. */
const LEAST_SHARE_OF_MAIN_CAUSE = 0.1;
const LONGEST_MONTH_DAYS = 31;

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
  const isShort = dayCountOf(period) <= LONGEST_MONTH_DAYS;
  const needsYear = !isOneYear && !(areNeighbours && isShort);
  return forBoth(side => {
    const { unit, from } = periods[side];
    if (unit === 'day') {
      return formatDate(from, needsYear ? 'date' : 'weekdayDate');
    }
    const name = formatPeriod(periods[side]);
    return needsYear ? name : name.replace(/ \d{4}/g, '');
  });
}

export interface Answer {
  /** "You used 35 kWh (12%) more than in December." */
  headline: string;
  /** "The heat pump added 60 kWh; the car took 30 kWh less." */
  detail: string | null;
}

export function answerOf(comparison: Comparison, format: Formats): Answer {
  const { basis, base } = comparison;
  if (!basis) {
    return {
      headline: 'These periods share no measured time.',
      detail:
        'A fair difference needs readings from the same time in each. Choose another period.',
    };
  }
  const { difference, percent } = shownChange(comparison, basis.flow);
  const wh = difference ?? 0;
  const you = `You ${VERBS[basis.flow]}`;
  const then = `${base.unit === 'day' ? 'on' : 'in'} ${shortNames(comparison).base}`;
  const isSame =
    Math.abs(wh) < LEAST_SHOWN_WH ||
    Math.abs(percent ?? Infinity) < SAME_WITHIN_PERCENT;
  const share =
    percent === null ? '' : ` (${format.percent(Math.abs(percent))})`;
  const size = format.energy(Math.abs(wh)) + share;
  return {
    headline: isSame
      ? `${you} about the same as ${then}.`
      : `${you} ${size} ${wh > 0 ? 'more' : 'less'} than ${then}.`,
    detail:
      basis.flow === 'consumption'
        ? causesOf(shownParts(comparison).parts, format)
        : null,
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
  // After one named load, "everything else" would seem to take in the others.
  if (key === EVERYTHING_ELSE.key) return 'unmetered devices';
  const isCommonNoun = /^(?![Tt]he |[Mm]y |[Oo]ur )[A-Za-z][a-z -]+$/.test(
    name,
  );
  return isCommonNoun ? `the ${name.toLowerCase()}` : name;
}
