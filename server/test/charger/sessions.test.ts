import { HOUR, MINUTE, SECOND, toIso } from '@noonwatt/core/time';
import { startTestServer } from '@noonwatt/dev/harness/index';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import {
  moveToEvening,
  NIGHT_TARIFF,
  openGarage,
} from '../control/garage.fixture.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => moveToEvening(server));
afterAll(() => server.stop());

describe('sessions', () => {
  /** Passes stretches of [state, minutes] with the link down, then sends them. */
  async function outage({ gateway }, stretches) {
    const messages = [];
    let sessionWh = 0;
    for (const [state, minutes] of stretches) {
      const powerW = state === 'charging' ? 9600 : 0;
      for (let step = 0; step < 2 * minutes; step++) {
        if (state === 'idle') sessionWh = 0;
        const charger = { state, powerW, sessionWh };
        messages.unshift({ ts: server.clock.now(), gridW: powerW, charger });
        sessionWh += powerW / 120;
        server.clock.advance(30 * SECOND);
      }
    }
    await gateway.send(messages[0]);
    await gateway.sendAll(messages);
    server.clock.advance(MINUTE);
    await server.runJobs('roll-up', 'recount-sessions');
  }

  test("a counter's restart and the last car's figure add nothing", async () => {
    const { report, sessions } = await openGarage(server);
    for (const wh of [7900, 0, 500]) await report('charging', wh);
    await report('idle');
    for (const wh of [12_000, 0, 300]) await report('charging', wh);

    expect(await sessions()).toMatchObject([
      { energyWh: 300, unpluggedAt: null },
      { energyWh: 8400, unpluggedAt: expect.any(String) },
    ]);
  });

  test('sessions that only a backlog tells of are kept too', async () => {
    const garage = await openGarage(server);
    const start = server.clock.now();
    await garage.tap('stop');
    await garage.obey();
    await outage(garage, [
      ['paused', 5],
      ['charging', 10],
      ['paused', 5],
      ['idle', 5],
      ['charging', 5],
      ['plugged', 5],
      ['idle', 5],
      ['charging', 15],
      ['plugged', 5],
    ]);

    expect(await garage.sessions()).toMatchObject([
      { energyWh: 2400, pluggedInAt: toIso(start + 40 * MINUTE) },
      { energyWh: 800 },
      { energyWh: 1600, unpluggedAt: toIso(start + 20 * MINUTE) },
    ]);
    expect(await garage.charger()).toMatchObject({
      sessionWh: 2400,
      hold: null,
    });
  });

  test('a session is priced by the tariff of now, and exported in site time', async () => {
    const garage = await openGarage(server);
    const { api, siteId } = garage;
    const day = toIso(server.clock.now()).slice(0, 10);
    server.clock.advance(5 * HOUR);
    await outage(garage, [
      ['paused', 60],
      ['charging', 60],
      ['plugged', 15],
      ['idle', 15],
    ]);
    expect(await garage.sessions()).toMatchObject([
      { energyWh: 9600, cost: null, unpricedWh: 9600 },
    ]);

    await api.addTariff({ siteId, body: NIGHT_TARIFF });
    const [session] = await garage.sessions();
    expect(session.cost).toBeCloseTo(0.96);
    expect(session.saving).toBeCloseTo(2.88);
    expect(await garage.sessions({ to: day })).toEqual([]);

    const file = await api.exportChargeSessions({ siteId, query: {} });
    expect(file.split('\r\n')[1]).toMatch(
      new RegExp(`^${day} 20:00,\\S+ 03:15,9.6,0,0,0.96,2.88$`),
    );
  });
});

describe('notifications', () => {
  async function scheduledGarage(state, fields) {
    const garage = await openGarage(server, state);
    await garage.api.addTariff({ siteId: garage.siteId, body: NIGHT_TARIFF });
    await garage.schedule(fields);
    return garage;
  }

  /** Reports each minute, and gives the actions of the commands that came. */
  async function stay(garage, minutes, state, sessionWh) {
    const actions = [];
    for (let minute = 0; minute < minutes; minute++) {
      await garage.report(state, sessionWh);
      actions.push(...(await garage.obey()));
      server.clock.advance(MINUTE);
    }
    return actions;
  }

  test('a target that cannot be met is told at once, and once', async () => {
    const garage = await scheduledGarage('paused', { readyBy: '21:00' });
    const told = [
      {
        kind: 'target_at_risk',
        body: 'It will have 10 kWh of 20 kWh by 21:00, and be done at 22:00.',
      },
    ];
    expect(await garage.notices()).toMatchObject(told);
    await stay(garage, 2, 'charging', 100);
    expect(await garage.notices()).toMatchObject(told);
  });

  test('a target that is met is told once', async () => {
    const garage = await scheduledGarage('paused');
    await stay(garage, 1, 'charging', 19_000);
    expect(await garage.notices()).toEqual([]);
    await stay(garage, 3, 'paused', 20_010);
    expect(await garage.notices()).toMatchObject([{ kind: 'charging_done' }]);
  });

  test('a car that stops drawing gets one notice, and no stream of commands', async () => {
    const garage = await scheduledGarage('paused');
    server.clock.advance(6 * HOUR);
    await stay(garage, 2, 'charging', 12_000);

    expect(await stay(garage, 20, 'plugged', 12_000)).toEqual(['start']);
    expect(await garage.notices()).toMatchObject([
      { title: 'The car is not taking power' },
    ]);
  });

  test('a missing car is told when its plan would start', async () => {
    const garage = await scheduledGarage('idle');
    server.clock.advance(6 * HOUR - 2 * MINUTE);
    await stay(garage, 2, 'idle');
    expect(await garage.notices()).toEqual([]);
    await stay(garage, 3, 'idle');
    expect(await garage.notices()).toMatchObject([{ kind: 'not_plugged_in' }]);
  });

  test('a forgotten Stop is told while there is still time', async () => {
    const garage = await scheduledGarage('paused');
    await garage.tap('stop');
    await stay(garage, 2, 'paused');
    expect(await garage.notices()).toEqual([]);
    server.clock.advance(8 * HOUR);
    await stay(garage, 2, 'paused');
    expect(await garage.notices()).toContainEqual(
      expect.objectContaining({
        body: expect.stringContaining('stopped by hand'),
      }),
    );
  });

  test('a fault that comes and goes is told once', async () => {
    const garage = await openGarage(server);
    for (const state of ['fault', 'fault', 'paused', 'fault'])
      await stay(garage, 1, state);
    expect(await garage.notices()).toMatchObject([{ kind: 'charger_fault' }]);
  });
});
