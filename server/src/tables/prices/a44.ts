import { HOUR, type Instant, QUARTER_HOUR, toIso } from '@noonwatt/core/time';
import { parseStamp } from '../cells/dates.ts';
import type { OpenText } from '../csv/rows.ts';
import { FileError, quoted } from '../file-error.ts';
import { checkSpan, MAX_LINES } from '../limits.ts';
import {
  type MarketPrice,
  MAX_PRICE_PER_MWH,
  type PriceFile,
} from './market-price.ts';
import { childOf, childrenOf, forEachSection, type XmlElement } from './xml.ts';

const STEPS = new Map([
  ['PT15M', QUARTER_HOUR],
  ['PT30M', 2 * QUARTER_HOUR],
  ['PT60M', HOUR],
  ['PT1H', HOUR],
]);

/** What a series of the day-ahead auction says, where it says anything. */
const DAY_AHEAD = Object.entries({
  'contract_MarketAgreement.type': 'A01',
  'classificationSequence_AttributeInstanceComponent.position': '1',
});

/** What all series of a document must share: the zone and the currency. */
const ZONE = 'in_Domain.mRID';
const CURRENCY = 'currency_Unit.name';

interface Point extends MarketPrice {
  line: number;
}

/** Reads ENTSO-E's price document. */
export async function readA44(text: OpenText): Promise<PriceFile> {
  const points: Point[] = [];
  const shared = new Map<string, string>();

  await forEachSection(text, section => {
    if (section.name === 'type') expect(section, 'A44');
    if (section.name !== 'TimeSeries' || !isDayAhead(section)) return;
    for (const child of section.children) {
      if (child.name === 'price_Measure_Unit.name') expect(child, 'MWH');
      if (child.name === ZONE || child.name === CURRENCY) {
        expect(child, shared.get(child.name) ?? child.text);
        shared.set(child.name, child.text);
      }
      if (child.name === 'Period') addPeriod(child, points);
    }
  });

  if (points.length === 0) {
    throw new FileError('The document holds no day-ahead prices.');
  }
  return {
    layout: 'ENTSO-E A44',
    currency: shared.get(CURRENCY) ?? null,
    prices: withoutOverlaps(points),
  };
}

function isDayAhead(series: XmlElement): boolean {
  return DAY_AHEAD.every(([name, text]) =>
    childrenOf(series, name).every(child => child.text === text),
  );
}

function invalid({ name, text, line }: XmlElement, wanted: string): FileError {
  return new FileError(`${name} is ${quoted(text)}, not ${wanted}.`, line);
}

function expect(element: XmlElement, text: string): void {
  if (element.text.toUpperCase() !== text.toUpperCase()) {
    throw invalid(element, quoted(text));
  }
}

function edgeOf(element: XmlElement): Instant {
  const stamp = parseStamp(element.text);
  const instant = stamp ? stamp.wallClock[0] - stamp.offsetMs : NaN;
  if (instant % QUARTER_HOUR === 0) return instant;
  throw invalid(element, 'a quarter-hour like 2026-01-31T23:00Z');
}

function priceOf(element: XmlElement): number {
  const price = /^[-+]?[\d.]+$/.test(element.text) ? Number(element.text) : NaN;
  if (Math.abs(price) <= MAX_PRICE_PER_MWH) return price;
  throw invalid(element, 'a price');
}

/** A position that is left out repeats the one before, up to the period's end. */
function addPeriod(period: XmlElement, points: Point[]): void {
  const interval = childOf(period, 'timeInterval');
  const from = edgeOf(childOf(interval, 'start'));
  const to = edgeOf(childOf(interval, 'end'));
  const resolution = childOf(period, 'resolution');
  const step = STEPS.get(resolution.text);
  if (!step) throw invalid(resolution, 'PT15M, PT30M or PT60M');
  const count = (to - from) / step;
  if (count < 1 || !Number.isInteger(count)) {
    throw invalid(childOf(interval, 'end'), 'whole steps after the start');
  }
  checkSpan(to - from, interval.line);
  if (points.length + count > MAX_LINES) {
    throw new FileError('the document holds too many prices.', period.line);
  }

  const amounts = amountsByPosition(period, count);
  let amount: XmlElement | undefined;
  for (let position = 1; position <= count; position++) {
    amount = amounts.get(position) ?? amount;
    if (!amount) continue;
    const end = from + position * step;
    const { line } = amount;
    points.push({ start: end - step, end, pricePerMwh: priceOf(amount), line });
  }
}

function amountsByPosition(
  period: XmlElement,
  count: number,
): Map<number, XmlElement> {
  const amounts = new Map<number, XmlElement>();
  for (const point of childrenOf(period, 'Point')) {
    const written = childOf(point, 'position');
    const position = /^\d+$/.test(written.text) ? Number(written.text) : 0;
    if (position < 1 || position > count || amounts.has(position)) {
      throw invalid(written, `an unused one from 1 to ${count}`);
    }
    amounts.set(position, childOf(point, 'price.amount'));
  }
  return amounts;
}

/** A time may be published twice, and at two steps: the finer one then counts. */
function withoutOverlaps(points: Point[]): MarketPrice[] {
  const kept: Point[] = [];
  for (const point of points.sort(
    (a, b) => a.start - b.start || a.end - b.end,
  )) {
    const last = kept.at(-1);
    if (!last || point.start >= last.end) kept.push(point);
    else if (point.end <= last.end && point.pricePerMwh !== last.pricePerMwh) {
      throw new FileError(
        `this price for ${toIso(point.start)} differs from the one on line ${last.line}.`,
        point.line,
      );
    }
  }
  return kept.map(({ line, ...price }) => price);
}
