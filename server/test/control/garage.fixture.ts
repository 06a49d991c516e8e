import { createFormats } from '@noonwatt/core/format';
import { ceilTo, DAY, HOUR } from '@noonwatt/core/time';
import type { TestServer } from '@noonwatt/dev/harness/index';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Cheap from 02:00 to 04:00. */
export const NIGHT_TARIFF = {
  validFrom: '2026-01-01',
  kind: 'time_of_use',
  importPrice: 0.4,
  exportPrice: 0.05,
  bands: [
    { days: EVERY_DAY, startTime: '02:00', endTime: '04:00', importPrice: 0.1 },
  ],
};

export const TEN_KILOWATTS = { minPowerW: 1380, maxPowerW: 10_000 };

export const BY_SEVEN = {
  readyBy: '07:00',
  days: EVERY_DAY,
  targetKwh: 20,
  mode: 'cheap',
};

const format = createFormats({ timezone: 'Europe/Brussels', currency: 'EUR' });

export const chargingTimes = ({ blocks }) =>
  blocks
    .filter(({ action }) => action === 'charge')
    .map(({ start, end }) => format.timeRange(start, end));

/** To 20:00 on a later summer day, with no sites left over to plan for. */
export async function moveToEvening(server: TestServer) {
  await server.runJobs('renew-plans');
  await server.sql('DELETE FROM sites');
  server.clock.set(ceilTo(server.clock.now(), DAY) + 18 * HOUR);
}

/** A sunless site whose 10 kW charger is on solar only, with a scripted gateway. */
export async function openGarage(server: TestServer, state = 'paused') {
  const paired = await server.pairSite(undefined, { pvKwp: 0 });
  const { owner, siteId, gateway } = paired;
  const { api } = owner;

  const poll = (wait = 0) => gateway.api.fetchCommands({ query: { wait } });
  const answer = ({ id }, body = { ok: true }) =>
    gateway.api.acknowledgeCommand({ commandId: id, body });
  const garage = {
    ...paired,
    api,
    poll,
    answer,
    async report(state, sessionWh = 0, fields = {}) {
      const powerW = state === 'charging' ? 10_000 : 0;
      const charger = { state, powerW, sessionWh };
      await gateway.send({ gridW: powerW, charger, ...fields });
      await server.runJobs('renew-plans');
    },
    /** Acknowledges what is queued, and gives its actions. */
    async obey() {
      const commands = await poll();
      for (const command of commands) await answer(command);
      return commands.map(({ payload }) => payload.action);
    },
    tap: (action, user = owner) =>
      user.api.postCommand({
        siteId,
        body: { target: 'charger', payload: { action } },
      }),
    command: ({ id }) => api.getCommand({ siteId, commandId: id }),
    charger: () => api.getCharger({ siteId }),
    schedule: (fields = {}) =>
      api.addSchedule({ siteId, body: { ...BY_SEVEN, ...fields } }),
    sessions: (query = {}) => api.listChargeSessions({ siteId, query }),
    notices: () => api.listNotifications(),
  };

  await api.updateCharger({
    siteId,
    body: { priority: 'solar_only', ...TEN_KILOWATTS },
  });
  await garage.report(state);
  await garage.obey();
  return garage;
}
