import { range } from 'd3-array';
import { type Forecast, quarterStart } from '../forecast/index.ts';
import { contains, type Instant, type Interval } from '../time/index.ts';

export interface Chain<Link> extends Interval {
  links: [Link, ...Link[]];
}

/** Joins intervals that follow on each other without a gap and belong together. */
export function chain<Link extends Interval>(
  links: Link[],
  belongTogether: (first: Link, next: Link) => boolean = () => true,
): Chain<Link>[] {
  const chains: Chain<Link>[] = [];
  for (const link of links) {
    const last = chains.at(-1);
    if (last?.end === link.start && belongTogether(last.links[0], link)) {
      last.end = link.end;
      last.links.push(link);
    } else {
      chains.push({ start: link.start, end: link.end, links: [link] });
    }
  }
  return chains;
}

export function joined(intervals: Interval[]): Interval[] {
  return chain(intervals).map(({ start, end }) => ({ start, end }));
}

/** The unbroken stretches of a forecast's quarter-hours that pass a test. */
export function timesWhen(
  forecast: Forecast,
  test: (index: number) => boolean,
): Interval[] {
  return joined(
    range(forecast.length)
      .filter(test)
      .map(index => ({
        start: quarterStart(forecast, index),
        end: quarterStart(forecast, index + 1),
      })),
  );
}

export function within(intervals: Interval[], bounds: Interval): Interval[] {
  return intervals
    .map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    }))
    .filter(({ start, end }) => start < end);
}

export function without(intervals: Interval[], holes: Interval[]): Interval[] {
  return holes.reduce(
    (left: Interval[], hole) => [
      ...within(left, { start: -Infinity, end: hole.start }),
      ...within(left, { start: hole.end, end: Infinity }),
    ],
    intervals,
  );
}

export function runningAt<Timed extends Interval>(
  intervals: readonly Timed[] | undefined,
  now: Instant,
): Timed | undefined {
  return intervals?.find(interval => contains(interval, now));
}
