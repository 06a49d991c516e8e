import { HOUR } from '@noonwatt/core/time';
import {
  DAY_BY_HOUR,
  isKept,
  neighbourOf,
  viewInside,
  windowOf,
  withinRecord,
  withResolution,
} from '../../src/presentation/screens/history/history-view';
import { titleOf } from '../../src/presentation/screens/history/history-words';

const at = Date.parse;
const extent = {
  zone: 'Europe/Paris',
  first: '2020-03-10',
  now: at('2021-11-02T09:30:00Z'),
};

describe('moving through history', () => {
  it('leads from all time down to the minutes of an hour', () => {
    const views = [{ resolution: 'month', span: 'all' }];
    for (const bar of [
      '2021-09-30T22:00Z',
      '2021-09-30T22:00Z',
      '2021-10-28T22:00Z',
      '2021-10-29T12:00Z',
    ]) {
      views.push(viewInside(views.at(-1), at(bar), extent));
    }
    expect(views.map(view => titleOf(view, extent))).toEqual([
      'All time',
      '2021',
      'October 2021',
      'Fri 29 Oct 2021',
      'Fri 29 Oct, 14:00–15:00',
    ]);
    expect(
      viewInside(views.at(-1), at('2021-10-29T12:05Z'), extent),
    ).toBeUndefined();
  });

  it('stops at the first day and at today', () => {
    expect(neighbourOf(DAY_BY_HOUR, 1, extent)).toBeUndefined();
    expect(
      neighbourOf({ ...DAY_BY_HOUR, at: at('2020-03-10T12:00Z') }, -1, extent),
    ).toBeUndefined();
  });

  it('follows the present again after stepping back to it', () => {
    const today = neighbourOf(neighbourOf(DAY_BY_HOUR, -1, extent), 1, extent);
    expect(
      windowOf(today, { ...extent, now: extent.now + 24 * HOUR }).period.from,
    ).toBe('2021-11-03');
  });

  it('opens neither minutes that are gone nor hours still to come', () => {
    expect(
      viewInside(DAY_BY_HOUR, at('2021-10-25T21:00Z'), extent),
    ).toBeUndefined();
    expect(
      viewInside(DAY_BY_HOUR, at('2021-10-25T22:00Z'), extent),
    ).toBeDefined();
    expect(
      viewInside(DAY_BY_HOUR, at('2021-11-02T10:00Z'), extent),
    ).toBeUndefined();
  });

  it('keeps inside the record when the resolution gets finer', () => {
    const firstYear = {
      resolution: 'month',
      span: 'year',
      at: at('2020-01-01T00:00Z'),
    };
    const day = withinRecord(withResolution(firstYear, 'hour'), extent);
    expect(windowOf(day, extent).period.from).toBe('2020-03-10');
    expect(isKept(day, extent)).toBe(true);
  });

  it('steps through both hours that a clock change gives the same name', () => {
    const first = {
      resolution: 'minute',
      span: 'hour',
      at: at('2021-10-31T00:10Z'),
    };
    expect(
      [first, neighbourOf(first, 1, extent)].map(view => titleOf(view, extent)),
    ).toEqual([
      'Sun 31 Oct, 02:00–03:00 summer time',
      'Sun 31 Oct, 02:00–03:00 winter time',
    ]);
  });

  it('starts an hour on the local clock in a half-hour zone', () => {
    const { range } = windowOf(
      { resolution: 'minute', span: 'hour' },
      { ...extent, zone: 'Australia/Adelaide' },
    );
    expect(range.from).toBe('2021-11-02T09:30:00.000Z');
  });
});
