import fc from 'fast-check';
import loadSolver from 'highs';
import { expect, it } from 'vitest';
import {
  local,
  Simulation,
} from '../../../control/fixtures/simulation.fixture.ts';
import { columnOf } from '../../../energy/index.ts';
import { localTimeAt, QUARTER_HOUR } from '../../../time/index.ts';
import { plan } from '../../index.ts';

const solver = await loadSolver();
const START = '2026-01-14 08:00';
const FORECAST_LENGTH = 196;

const cents = (min: number, max: number) =>
  fc.integer({ min, max }).map(tenths => tenths / 1000);
const quarter = fc.record({
  importPrice: fc.oneof(cents(-50, 600), cents(195, 205)),
  exportGap: cents(0, 250),
  sunW: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 9000 })),
});
const problems = fc.record({
  quarters: fc.array(quarter, { minLength: 4, maxLength: 32, size: 'max' }),
  range: fc.constantFrom([1380, 3680], [1380, 7360], [4140, 11_040]),
  fill: fc.integer({ min: 5, max: 100 }),
});
type Problem =
  typeof problems extends fc.Arbitrary<infer Value> ? Value : never;

const needKwh = ({ quarters, range, fill }: Problem) =>
  Math.floor((quarters.length * range[1] * fill) / 400) / 1000;

function planFor(problem: Problem) {
  const { quarters, range } = problem;
  const start = local(START);
  const column = (valueOf: (each: Problem['quarters'][number]) => number) =>
    columnOf(FORECAST_LENGTH, index =>
      valueOf(quarters[index % quarters.length]!),
    );
  const solarW = column(({ sunW }) => sunW);
  const site = new Simulation({
    now: START,
    charger: { minPowerW: range[0], maxPowerW: range[1], marginMs: 0 },
  });
  const readyBy = localTimeAt(
    start + quarters.length * QUARTER_HOUR,
    site.setup.timezone,
  );
  return plan({
    ...site.plugIn().schedule(needKwh(problem), readyBy, { mode: 'either' }),
    report: null,
    observed: site.state,
    forecast: {
      start,
      length: FORECAST_LENGTH,
      importPrice: column(({ importPrice }) => importPrice),
      exportPrice: column(
        ({ importPrice, exportGap }) => importPrice - exportGap,
      ),
      isCheap: [],
      isEstimate: [],
      solarW,
      houseW: column(() => 0),
      scenarios: [solarW],
    },
  });
}

/**
 * The least that the energy can cost, with starts for free. In each quarter-hour
 * the car charges for a share `t` of the time, taking `s` kWh of sun and `g` bought.
 */
function leastCost(problem: Problem) {
  const [minKwh, maxKwh] = problem.range.map(powerW => powerW / 4000);
  const signed = (factor: number) =>
    `${factor < 0 ? '-' : '+'} ${Math.abs(factor).toFixed(6)}`;
  const rows = (
    row: (each: Problem['quarters'][number], i: number) => string,
  ) => problem.quarters.map(row).join('\n');
  const solution = solver.solve(`Minimize cost:
    ${rows((each, i) => `${signed(each.importPrice - each.exportGap)} s${i} ${signed(each.importPrice)} g${i}`)}
    Subject To
    need: ${rows((_, i) => `+ s${i} + g${i}`)} = ${needKwh(problem)}
    ${rows(({ sunW }, i) => `sun${i}: s${i} - ${sunW / 4000} t${i} <= 0`)}
    ${rows((_, i) => `least${i}: s${i} + g${i} - ${minKwh} t${i} >= 0`)}
    ${rows((_, i) => `most${i}: s${i} + g${i} - ${maxKwh} t${i} <= 0`)}
    Bounds
    ${rows((_, i) => `t${i} <= 1`)}
    End`);
  expect(solution.Status).toBe('Optimal');
  return solution.ObjectiveValue;
}

it("costs within 1% or two cents of an exact solver's plan, when prices and sun are known", () => {
  fc.assert(
    fc.property(problems, problem => {
      const { outlook } = planFor(problem);
      const best = leastCost(problem);
      expect(outlook?.onTime).toBe(true);
      expect(outlook!.cost).toBeGreaterThan(best - 1e-4);
      expect(outlook!.cost).toBeLessThan(
        best + Math.max(0.02, 0.01 * Math.abs(best)),
      );
    }),
    { numRuns: 150 },
  );
});
