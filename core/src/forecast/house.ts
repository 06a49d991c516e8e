import { mean, range, sum } from 'd3-array';
import {
  type Column,
  columnOf,
  knownOr,
  meanPowerW,
  valueAt,
} from '../energy/index.ts';
import {
  HOUR,
  type Instant,
  QUARTER_HOUR,
  quarterOfDay,
  QUARTERS_A_DAY,
  type WallClock,
  wallClockReader,
  weekdayAt,
} from '../time/index.ts';
import { groupAlike, type Quarters, quarterStart } from './quarters.ts';
import { replayRecentDays } from './replay.ts';
import type { ForecastInput, RecentRecord, Report } from './types.ts';

/** For a site of which nothing at all is known yet. */
const TYPICAL_HOUSE_W = 400;
/** The part of an unusual load that is not just a kettle. */
const LASTING_SHARE = 0.5;
const LOAD_LASTS_MS = HOUR;

const SUNDAY = 0;
const SATURDAY = 6;

function isWeekend(clock: WallClock): boolean {
  const weekday = weekdayAt(clock);
  return weekday === SATURDAY || weekday === SUNDAY;
}

/** What the site would import with the car and the battery at rest. */
export function netLoadW({ gridW, batteryW = 0, charger }: Report): number {
  return gridW + batteryW - (charger?.powerW ?? 0);
}

/** The site's own use in each quarter-hour, without the car. */
export function houseWhOf({ consumptionWh, chargerWh }: RecentRecord): Column {
  return consumptionWh.map((wh, index) =>
    Math.max(0, wh - knownOr(valueAt(chargerWh, index), 0)),
  );
}

function withoutSurplusLoads(
  house: number,
  solar: number,
  loads: number,
): number {
  return Math.max(0, house <= solar ? house - loads : house);
}

function pastOwnUseW({ record, surplusLoads = [] }: ForecastInput): Column {
  const loads = surplusLoads.flatMap(({ id }) => record.deviceWh.get(id) ?? []);
  return houseWhOf(record).map((houseWh, index) => {
    const loadsWh = sum(loads, wh => wh[index]);
    const ownWh = withoutSurplusLoads(
      houseWh,
      valueAt(record.solarWh, index),
      loadsWh,
    );
    return meanPowerW(ownWh, QUARTER_HOUR);
  });
}

function presentOwnUseW(
  report: Report,
  { surplusLoads = [] }: ForecastInput,
): number {
  const solarW = Math.max(0, report.solarW ?? 0);
  const loads = report.devices.filter(({ id }) =>
    surplusLoads.some(({ key }) => key === id),
  );
  return withoutSurplusLoads(
    netLoadW(report) + solarW,
    solarW,
    sum(loads, ({ powerW }) => powerW),
  );
}

/** How the site's own use may go: one scenario for each recent day. */
export function houseScenarios(
  input: ForecastInput,
  ahead: Quarters,
): Column[] {
  const { site, record, report } = input;
  const wallClockAt = wallClockReader(site.timezone);
  const likenessOf = (at: Instant): number => {
    const clock = wallClockAt(at);
    return quarterOfDay(clock) + (isWeekend(clock) ? QUARTERS_A_DAY : 0);
  };
  const pastW = pastOwnUseW(input);
  const recentW = groupAlike(
    { start: record.start, values: pastW },
    likenessOf,
  );
  const present = report && {
    powerW: presentOwnUseW(report, input),
    carryOver: columnOf(
      ahead.length,
      index =>
        LASTING_SHARE * Math.exp((-index * QUARTER_HOUR) / LOAD_LASTS_MS),
    ),
  };
  const usualW = [mean(pastW) ?? present?.powerW ?? TYPICAL_HOUSE_W];
  const alike = range(ahead.length).map(index => {
    const likeness = likenessOf(quarterStart(ahead, index));
    const onOtherDays = (likeness + QUARTERS_A_DAY) % (2 * QUARTERS_A_DAY);
    return recentW[likeness] ?? recentW[onOtherDays] ?? usualW;
  });
  return replayRecentDays(alike, present);
}
