import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../time/index.ts';
import { daily, local, Simulation } from '../fixtures/simulation.fixture.ts';

const ON_SURPLUS = { trigger: 'surplus', thresholdW: 1500 } as const;
const between = (startTime: string, endTime: string) => ({
  startTime,
  endTime,
});

function withSocket(
  solarW = daily(2000),
  kind: 'socket' | 'heat_pump' = 'socket',
) {
  const site = new Simulation({ now: '2026-01-16 12:00', solarW });
  return { site, device: site.addDevice(1800, kind) };
}

describe('a surplus rule', () => {
  it('switches on at once, and counts its own draw as surplus', () => {
    const { site, device } = withSocket();
    site.addRule(device, ON_SURPLUS);
    expect(site.runFor(HOUR).switches(device)).toEqual(['12:00 on']);
    expect(
      site.decision.devices[device.id]?.instruction?.payload.fallback,
    ).toBe('off');
  });

  it('gives the same surplus to the oldest rule only', () => {
    const { site, device: younger } = withSocket();
    const older = site.addDevice(1800);
    site.addRule(older, ON_SURPLUS);
    site.addRule(younger, ON_SURPLUS);
    expect(site.plan().blocks.map(({ targetId }) => targetId)).toEqual([
      older.id,
    ]);
    site.runFor(HOUR);
    expect([site.switches(older), site.switches(younger)]).toEqual([
      ['12:00 on'],
      [],
    ]);
  });

  it('passes on what a satisfied thermostat leaves', () => {
    const { site, device: boiler } = withSocket();
    const heater = site.addDevice(1800);
    boiler.drawW = 0;
    site.addRule(boiler, ON_SURPLUS);
    site.addRule(heater, ON_SURPLUS);
    expect(site.runFor(HOUR).switches(heater)).toEqual(['12:01 on']);
  });

  it('gives way to the car', () => {
    const { site, device } = withSocket();
    site.addRule(device, ON_SURPLUS);
    site.runUntil('12:30').plugIn().runUntil('13:00');
    expect(site.switches(device)).toEqual(['12:00 on', '12:32 off']);
    expect(site.report().charger?.powerW).toBe(2000);
  });

  it('gets what a full car leaves, without a stream of commands to that car', () => {
    const { site, device } = withSocket(
      at => 4000 + 1000 * Math.sin(at / MINUTE),
    );
    site.carDrawW = () => 0;
    site.addRule(device, ON_SURPLUS);
    const sent = site.plugIn().runUntil('12:10').commands.length;
    expect(site.switches(device)).toEqual(['12:04 on']);
    expect(site.runUntil('13:00').commands).toHaveLength(sent);
  });

  it.each([
    ['socket', ['12:00 on', '12:05 off', '12:10 on']],
    ['heat_pump', ['12:00 on']],
  ] as const)('lets a %s rest between switches', (kind, switches) => {
    const { site, device } = withSocket(
      daily(2000, { '12:01-12:06': 0 }),
      kind,
    );
    site.addRule(device, ON_SURPLUS);
    expect(site.runFor(HOUR).switches(device)).toEqual(switches);
  });

  it("is undone when the day's runtime is used, and runs again the next day", () => {
    const { site, device } = withSocket(
      daily(0, { '12:00-12:18': 2000, '13:00-16:00': 2000 }),
    );
    const { id } = site.addRule(device, { ...ON_SURPLUS, maxRuntimeMin: 30 });
    site.runUntil('14:00');
    expect(site.decision.devices[device.id]?.reason).toEqual({
      kind: 'runtime_used',
      ruleId: id,
    });
    expect(site.blocks('device')[0]).toBe('on 12:00-12:30');
    expect(site.runUntil('12:10').switches(device)).toEqual([
      '12:00 on',
      '12:20 off',
      '13:00 on',
      '13:10 off',
      '12:00 on',
    ]);
  });
});

describe('a time rule', () => {
  it('runs from Friday night into Saturday morning', () => {
    const { site, device } = withSocket();
    site.addRule(device, { ...between('22:00', '06:00'), days: [5] });
    expect(site.blocks('device')).toEqual(['on 22:00-06:00']);
    expect(site.runFor(40 * HOUR).switches(device)).toEqual([
      '22:00 on',
      '06:00 off',
    ]);
    expect(site.decision.devices[device.id]).toEqual({
      instruction: null,
      reason: { kind: 'no_rule' },
    });
  });

  it('gets no fresh runtime at midnight', () => {
    const { site, device } = withSocket();
    site.addRule(device, { ...between('22:00', '06:00'), maxRuntimeMin: 60 });
    expect(site.runUntil('07:00').switches(device)).toEqual([
      '22:00 on',
      '23:00 off',
    ]);
  });

  it.each([
    ['boost', 'on', ['13:00 boost', '14:00 normal']],
    ['boost', 'off', ['13:00 boost', '14:00 off']],
    ['off', 'on', ['13:00 off', '14:00 on']],
    ['off', 'off', ['13:00 off']],
    ['on', 'on', ['13:00 on', '14:00 off']],
  ] as const)(
    'undoes %s on a heat pump that was %s',
    (action, before, switches) => {
      const { site, device } = withSocket(daily(0), 'heat_pump');
      device.action = before;
      site.addRule(device, { ...between('13:00', '14:00'), action });
      expect(site.runUntil('15:00').switches(device)).toEqual(switches);
    },
  );

  it('is undone when it is deleted', () => {
    const { site, device } = withSocket();
    site.addRule(device, between('12:00', '18:00'));
    site.runUntil('13:00');
    device.rules = [];
    expect(site.runUntil('14:00').switches(device)).toEqual([
      '12:00 on',
      '13:00 off',
    ]);
  });
});

describe('a price rule', () => {
  it('follows published prices, and never an estimate', () => {
    const { site, device } = withSocket();
    const price = daily(0.3, { '13:00-14:00': 0.1, '15:00-16:00': 0.2 });
    site.importPrice = at => (at < local('2026-01-17 00:00') ? price(at) : NaN);
    site.addRule(device, { trigger: 'price', priceBelow: 0.2 });
    expect(site.blocks('device')).toEqual(['on 13:00-14:00']);
    expect(site.runFor(28 * HOUR).switches(device)).toEqual([
      '13:00 on',
      '14:00 off',
    ]);
  });
});

describe('precedence', () => {
  it('gives a conflict to the rule that was edited last', () => {
    const { site, device } = withSocket();
    const on = site.addRule(device, between('13:00', '16:00'));
    site.addRule(device, { ...between('14:00', '15:00'), action: 'off' });
    expect(site.blocks('device').slice(0, 3)).toEqual([
      'on 13:00-14:00',
      'off 14:00-15:00',
      'on 15:00-16:00',
    ]);
    expect(site.runUntil('17:00').switches(device)).toEqual([
      '13:00 on',
      '14:00 off',
      '15:00 on',
      '16:00 off',
    ]);
    on.editedAt = site.now;
    expect(site.blocks('device')).toEqual(['on 13:00-16:00', 'on 13:00-16:00']);
  });

  it('keeps a manual switch until a rule next changes its mind', () => {
    const { site, device } = withSocket();
    site.addRule(device, between('12:00', '14:00'));
    site.addRule(device, between('15:00', '16:00'));
    site.runUntil('12:01').holds.devices[device.id] = {
      action: 'off',
      at: site.now,
    };
    expect(site.runUntil('15:30').switches(device)).toEqual([
      '12:00 on',
      '12:01 off',
      '15:00 on',
    ]);
    expect(site.holds.devices).toEqual({});
  });

  it('puts an override above a rule, and runs both in manual mode', () => {
    const { site, device } = withSocket();
    site.setup.optimisationMode = 'manual';
    site.addRule(device, between('13:00', '16:00'));
    site.override('13:00', '14:00', {
      target: 'device',
      targetId: device.id,
      action: 'off',
    });
    expect(site.blocks('device').slice(0, 2)).toEqual([
      'off 13:00-14:00',
      'on 14:00-16:00',
    ]);
    expect(site.runUntil('17:00').switches(device)).toEqual([
      '13:00 off',
      '14:00 on',
      '16:00 off',
    ]);
  });
});
