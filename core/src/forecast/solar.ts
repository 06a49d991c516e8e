import { range } from 'd3-array';
import { type Column, columnOf, meanPowerW, valueAt } from '../energy/index.ts';
import {
  DAY,
  HOUR,
  type Instant,
  QUARTER_HOUR,
  quarterOfDay,
  QUARTERS_A_DAY,
} from '../time/index.ts';
import { clearSkyShare } from './clear-sky.ts';
import { groupAlike, type Quarters, quarterStart } from './quarters.ts';
import { replayRecentDays } from './replay.ts';
import { type ForecastInput, type Panels, RECENT_DAYS } from './types.ts';

/** A middling, a grey and a bright day, which stand in until there are real ones. */
const TYPICAL_CLEARNESS = [0.55, 0.2, 0.9];
/** Below this share of the day's peak, the light says little about the sky. */
const TWILIGHT_SHARE = 0.1;
/** The part of a brighter or duller sky that is not just a passing cloud. */
const LASTING_SHARE = 0.9;
const WEATHER_LASTS_MS = 10 * HOUR;

/** Recent yield at one time of day, moved to where the sun stands at `at`. */
function yieldsAt(at: Instant, recentWh: number[], panels: Panels): number[] {
  const clearNow = clearSkyShare(panels, at);
  const clearThen = clearSkyShare(panels, at - (RECENT_DAYS / 2) * DAY);
  const season = (clearNow + TWILIGHT_SHARE) / (clearThen + TWILIGHT_SHARE);
  return [
    ...recentWh.map(wh => meanPowerW(wh, QUARTER_HOUR) * season),
    ...TYPICAL_CLEARNESS.slice(recentWh.length).map(
      clearness => clearness * clearNow * panels.pvKwp * 1000,
    ),
  ];
}

/** A difference in the sky scales with how much light there is to be had. */
function weatherCarryOver(alike: number[][]): Column {
  const brightestW = Float64Array.from(alike, days => Math.max(...days));
  const scaleW =
    valueAt(brightestW, 0) + TWILIGHT_SHARE * Math.max(1, ...brightestW);
  return columnOf(alike.length, index => {
    const lasting = Math.exp((-index * QUARTER_HOUR) / WEATHER_LASTS_MS);
    return (LASTING_SHARE * lasting * valueAt(brightestW, index)) / scaleW;
  });
}

/** How solar power may go: one scenario for each recent day. */
export function solarScenarios(
  { site, record, report }: ForecastInput,
  ahead: Quarters,
): Column[] {
  const recentWh = groupAlike(
    { start: record.start, values: record.solarWh },
    quarterOfDay,
  );
  const oneDay = range(QUARTERS_A_DAY).map(index => {
    const middle = quarterStart(ahead, index + 0.5);
    return yieldsAt(middle, recentWh[quarterOfDay(middle)] ?? [], site);
  });
  const alike = range(ahead.length).map(
    index => oneDay[index % QUARTERS_A_DAY] ?? [],
  );
  return replayRecentDays(
    alike,
    report && {
      powerW: Math.max(0, report.solarW ?? 0),
      carryOver: weatherCarryOver(alike),
    },
  );
}
