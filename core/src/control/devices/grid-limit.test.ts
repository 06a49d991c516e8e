import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../time/index.ts';
import {
  daily,
  Simulation,
  type SimulationOptions,
} from '../fixtures/simulation.fixture.ts';

const AFTERNOON = { startTime: '12:00', endTime: '18:00' };
const OVEN = daily(500, { '13:00-13:30': 4000 });

const limited = (options: SimulationOptions = {}) =>
  new Simulation({
    now: '2026-01-16 12:00',
    houseW: OVEN,
    ...options,
    charger: { gridLimitW: 5000, ...options.charger },
  });

function ruled(site: Simulation, drawW = 1800, kind?, terms = {}) {
  const device = site.addDevice(drawW, kind);
  site.addRule(device, { ...AFTERNOON, ...terms });
  return device;
}

it('has a rule wait for room', () => {
  const site = limited();
  const socket = ruled(site, 1800, 'socket', { endTime: '12:30' });
  site.addRule(socket, { ...AFTERNOON, startTime: '13:00' });
  expect(site.runUntil('14:00').switches(socket)).toEqual([
    '12:00 on',
    '12:30 off',
    '13:30 on',
  ]);
});

it("switches a rule's socket off after a minute, and on again once it fits", () => {
  const site = limited();
  const socket = ruled(site);
  expect(site.runUntil('13:15').decision.devices[socket.id]?.reason).toEqual({
    kind: 'grid_limit',
  });
  expect(site.runUntil('19:00').switches(socket)).toEqual([
    '12:00 on',
    '13:01 off',
    '13:30 on',
    '18:00 off',
  ]);
});

it('does so for an overridden block too, with a rest between', () => {
  const site = limited({ houseW: daily(500, { '13:00-13:02': 4000 }) });
  const socket = site.addDevice(1800);
  site.override('12:00', '14:00', {
    target: 'device',
    targetId: socket.id,
    action: 'on',
  });
  expect(site.runUntil('15:00').switches(socket)).toEqual([
    '12:00 on',
    '13:01 off',
    '13:06 on',
    '14:00 off',
  ]);
});

it('leaves a device that a user switched on', () => {
  const site = limited();
  const socket = ruled(site);
  site.runFor(MINUTE).holds.devices[socket.id] = { action: 'on', at: site.now };
  expect(site.runUntil('14:00').switches(socket)).toEqual(['12:00 on']);
});

it('leaves it on where the car or the battery can make room', () => {
  for (const site of [
    limited({ battery: { soc: 100 } }),
    limited({
      charger: { priority: 'fastest' },
      houseW: daily(500, { '13:00-13:30': 3000 }),
    }).plugIn(),
  ]) {
    const socket = ruled(site);
    expect(site.runUntil('14:00').switches(socket)).toEqual(['12:00 on']);
  }
});

it('takes no more than it must, and a socket before a heat pump', () => {
  const site = limited({ houseW: daily(500, { '13:00-13:30': 2500 }) });
  const socket = ruled(site, 1000);
  const heatPump = ruled(site, 2000, 'heat_pump', { startTime: '12:10' });
  site.runUntil('13:20');
  expect([socket.action, heatPump.action]).toEqual(['off', 'on']);
});

it.each([
  ['on', 'off', ['12:55 on', '13:10 off', '13:30 on']],
  ['boost', 'on', ['12:55 boost', '13:01 normal', '13:30 boost']],
] as const)(
  'spares the compressor of a heat pump that a rule set to %s',
  (action, before, switches) => {
    const site = limited();
    const heatPump = ruled(site, 1800, 'heat_pump', {
      startTime: '12:55',
      action,
    });
    heatPump.action = before;
    expect(site.runUntil('14:00').switches(heatPump)).toEqual(switches);
  },
);

it('gives the room that comes free to one device only', () => {
  const site = limited({
    houseW: daily(500, { '13:00-13:30': 4500, '13:30-18:00': 2500 }),
  });
  const [first, second] = [ruled(site), ruled(site)];
  site.runUntil('14:00');
  expect([site.switches(first), site.switches(second)]).toEqual([
    ['12:00 on', '13:01 off', '13:30 on'],
    ['12:00 on', '13:01 off'],
  ]);
});

it('ends every excess within two minutes, and lets a socket rest once it is off', () => {
  const loads = fc.array(fc.integer({ min: 0, max: 5000 }), {
    minLength: 20,
    maxLength: 20,
  });
  const draws = fc.array(fc.integer({ min: 200, max: 3000 }), { maxLength: 4 });
  fc.assert(
    fc.property(loads, draws, (loadsW, drawsW) => {
      const site = limited({
        houseW: at => loadsW[Math.floor(at / (3 * MINUTE)) % 20]!,
      });
      const sockets = drawsW.map(drawW => ruled(site, drawW));
      const end = site.now + HOUR;
      for (let withinAt = site.now; site.now < end; site.step()) {
        const isOver = site.report().gridW > 5000;
        if (!isOver || site.now % (3 * MINUTE) === 0) withinAt = site.now;
        expect(site.now - withinAt).toBeLessThanOrEqual(2 * MINUTE);
      }
      for (const { id } of sockets) {
        let offAt = -Infinity;
        for (const { at, payload } of site.commands) {
          if (!('deviceId' in payload) || payload.deviceId !== id) continue;
          if (payload.action === 'off') offAt = at;
          else expect(at - offAt).toBeGreaterThanOrEqual(5 * MINUTE);
        }
      }
    }),
    { numRuns: 40 },
  );
});
