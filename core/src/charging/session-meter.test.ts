import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NEW_SESSION_METER, trackSessions } from './session-meter.ts';

/** A number is the counter with a car plugged in; a word is a state. */
function staysOf(...steps) {
  const readings = steps.map((step, at) =>
    typeof step === 'number'
      ? { at, state: 'charging', sessionWh: step }
      : { at, state: step, sessionWh: 0 },
  );
  return trackSessions(NEW_SESSION_METER, readings).stays;
}

test.each([
  ['a counter that restarts', [0, 4000, 7900, 0, 500], [8400]],
  ['a restart whose zero is missed', [0, 7900, 20, 500], [8400]],
  ['a counter that reads zero for a moment', [0, 7900, 0, 7920], [7920]],
  ['a counter that steps back a little', [0, 7900, 7899, 7920], [7920]],
  ['a car that is first seen halfway', [5000, 5100], [5100]],
  ['a first figure that is then reset', [12_000, 0, 300], [300]],
  [
    "the last car's figure before a reset",
    [0, 12_000, 'idle', 12_000, 12_000, 0, 300],
    [12_000, 300],
  ],
  [
    'a counter that never resets',
    [0, 12_000, 'idle', 12_000, 12_300],
    [12_000, 300],
  ],
  ['a fault in the middle', [0, 1000, 'fault', 1000, 1500], [1500]],
])('sessions hold what went in, given %s', (_, steps, energies) => {
  expect(staysOf(...steps).map(stay => stay.energyWh)).toEqual(energies);
});

test("the last car's figure never counts toward the next car's target", () => {
  expect(staysOf(0, 12_000, 'idle', 12_000)[1].energyWh).toBe(0);
});

test('a session runs from plug-in to unplugging', () => {
  expect(staysOf('idle', 0, 100, 'paused', 'idle', 'idle')).toEqual([
    { pluggedInAt: 1, unpluggedAt: 4, energyWh: 100 },
  ]);
});

test('however often the counter restarts, the runs add up', () => {
  const run = fc.array(fc.integer({ min: 10, max: 19 }), { minLength: 2 });
  fc.assert(
    fc.property(fc.array(run, { minLength: 1 }), runs => {
      const readings = runs.flatMap(rises => {
        let counter = 0;
        return [0, ...rises.map(rise => (counter += rise))];
      });
      const total = runs.flat().reduce((a, b) => a + b);
      expect(staysOf(...readings)).toMatchObject([{ energyWh: total }]);
    }),
  );
});

test("the last car's figure is known for that even if it rose after its last reading", () => {
  expect(staysOf(0, 11_980, 'idle', 12_000)[1].energyWh).toBe(0);
});

test('a final figure that shows only after unplugging belongs to the session', () => {
  const { stays } = trackSessions(NEW_SESSION_METER, [
    { at: 0, state: 'charging', sessionWh: 0 },
    { at: 1, state: 'charging', sessionWh: 7980 },
    { at: 2, state: 'idle', sessionWh: 8000 },
  ]);
  expect(stays).toMatchObject([{ energyWh: 8000 }]);
});
