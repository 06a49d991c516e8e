import { HOUR, MINUTE } from '@noonwatt/core/time';
import { startTestServer } from '@noonwatt/dev/harness/index';
import { pairSimulatedSite } from '@noonwatt/dev/simulator/simulated-site';
import { FLAT, HOME_CHARGER } from '@noonwatt/dev/simulator/sites';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  BY_SEVEN,
  moveToEvening,
  NIGHT_TARIFF,
  TEN_KILOWATTS,
} from '../control/garage.fixture.ts';

/** The longest that keeps a site online. */
const STEP_MS = 2 * MINUTE;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** A simulated car, plugged in at 20:00, that needs 20 kWh by 07:00. */
async function startNight() {
  await moveToEvening(server);
  const midnight = server.clock.now() + 4 * HOUR;
  const spec = { ...FLAT, charger: { ...HOME_CHARGER, ...TEN_KILOWATTS } };
  const { owner, siteId, gateway, house } = await pairSimulatedSite(
    server,
    spec,
  );
  const { api } = owner;
  await api.addTariff({ siteId, body: NIGHT_TARIFF });
  await api.updateCharger({ siteId, body: TEN_KILOWATTS });
  await api.addSchedule({ siteId, body: BY_SEVEN });
  await gateway.step();
  const car = house.charger;
  car.plugIn();

  async function until(hour) {
    while (server.clock.now() < midnight + hour * HOUR) {
      server.clock.advance(STEP_MS);
      await gateway.reportNow();
      await server.settled();
      await server.runJobs('renew-plans');
      await gateway.listen(0);
    }
  }
  async function sessions() {
    await server.runJobs('roll-up', 'recount-sessions');
    return api.listChargeSessions({ siteId, query: {} });
  }
  return { gateway, car, until, sessions };
}

test('the car is ready after a lost acknowledgement, a restart and a reboot', async () => {
  const { gateway, car, until, sessions } = await startNight();
  await until(1);
  expect(car.sessionWh).toBeLessThan(50);

  // A gateway that has lost its commands charges until it is told otherwise.
  gateway.reboot();
  await until(1.9);
  expect(car.sessionWh).toBeLessThan(500);

  gateway.acksToLose = 1;
  await until(3);
  expect(gateway.acksToLose).toBe(0);
  await server.restart();
  await until(7);

  expect(car.sessionWh).toBeGreaterThanOrEqual(20_000);
  expect(car.sessionWh).toBeLessThan(20_500);
  expect(gateway.commands.length).toBeLessThan(12);
  const [session] = await sessions();
  expect(session.energyWh).toBeCloseTo(car.sessionWh, -1);
  expect(session.cost).toBeLessThan(2.4);
});

test('the car is ready with the link down from 01:00 to 08:00', async () => {
  const { gateway, car, until, sessions } = await startNight();
  await until(1);
  gateway.linkUp = false;
  await until(7);
  expect(car.sessionWh).toBeGreaterThanOrEqual(20_000);

  car.unplug();
  await until(8);
  gateway.linkUp = true;
  await until(8.1);
  const [session, ...others] = await sessions();
  expect(session.energyWh).toBeCloseTo(car.sessionWh, -2);
  expect(session.unpluggedAt).toMatch(/T05:00/);
  expect(others).toEqual([]);
});
