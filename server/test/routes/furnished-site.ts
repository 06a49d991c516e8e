import type { RequestOf, RouteName } from '@noonwatt/core/contract';
import { ceilTo, HOUR, SECOND, toIso } from '@noonwatt/core/time';
import { BRUSSELS_HOME, type TestServer } from '@noonwatt/dev/harness/index';
import { Notifier } from '../../src/notifications/notifier.ts';

const METER_FILE = `start_utc,import_wh,export_wh,solar_wh,freezer_wh
2026-01-31T11:00:00Z,12,240,410,20
2026-01-31T11:15:00Z,0,305,460,25`;

const tariff = {
  kind: 'time_of_use',
  validFrom: '2025-01-01',
  standingCharge: 0.4,
  importPrice: 0.3125,
  exportPrice: -0.01,
  bands: [
    {
      days: [1, 2],
      startTime: '01:00',
      endTime: '05:00',
      importPrice: 0.1,
      exportPrice: 0,
    },
  ],
};
const schedule = {
  readyBy: '06:45',
  days: [1, 2],
  targetKwh: 20,
  mode: 'either',
  enabled: true,
};
const ticket = {
  subject: '=Red light',
  body: 'What does it mean?',
  appVersion: '1.0',
  deviceModel: 'Pixel',
};
const january = { from: '2026-01-01', to: '2026-02-01' };

/** A site on which every feature has been used, and a good request for each route. */
export async function furnishSite(server: TestServer) {
  const { owner, siteId, gateway } = await server.pairSite();
  const member = await server.addMember({ owner, siteId });
  const { api } = owner;
  const site = { siteId };

  const report = (
    state,
    sessionWh = 0,
    keys = ['boiler', 'dryer', 'new-pump'],
  ) => ({
    bootId: 'first',
    gridW: 900,
    solarW: 500,
    batteryW: 0,
    soc: 50,
    charger: { state, sessionWh, powerW: state === 'charging' ? 1400 : 0 },
    devices: keys.map(id => ({ id, powerW: 10, isOn: true })),
  });
  const sendNext = fields => {
    server.clock.advance(10 * SECOND);
    return gateway.send(fields);
  };
  await sendNext(
    report('idle', 0, ['boiler', 'dryer', 'new-pump', 'old-pump']),
  );
  const [deviceId, dryerId, successorId, oldPumpId] = (
    await api.getLive(site)
  ).devices.map(({ id }) => id);
  await api.addDevice({
    siteId,
    body: { id: deviceId, kind: 'socket', name: 'Boiler' },
  });
  await api.addDevice({
    siteId,
    body: { id: oldPumpId, kind: 'heat_pump', name: 'Heat pump' },
  });
  for (const [state, wh] of [
    ['charging', 0],
    ['charging', 321],
    ['idle', 0],
    ['plugged', 0],
  ]) {
    await sendNext(report(state, wh));
    await server.runJobs();
  }

  const start = ceilTo(server.clock.now(), HOUR);
  const override = {
    start: toIso(start),
    end: toIso(start + HOUR),
    target: 'device',
    targetId: deviceId,
    action: 'on',
  };
  const rule = {
    deviceId,
    trigger: 'surplus',
    thresholdW: 1550,
    priceBelow: null,
    startTime: null,
    endTime: null,
    days: [1],
    action: 'on',
    maxRuntimeMin: 60,
    enabled: true,
  };
  const command = { target: 'device', payload: { action: 'off', deviceId } };
  const correction = {
    from: '2026-01-31T11:00:00Z',
    to: '2026-01-31T11:15:00Z',
    target: 'device',
    deviceId,
    wh: 5,
    note: 'A spike',
  };
  const comparison = {
    ...january,
    baseFrom: '2025-01-01',
    baseTo: '2025-02-01',
    step: 'day',
  };

  await api.updateBattery({
    siteId,
    body: { capacityKwh: 10, maxPowerW: 5000 },
  });
  await api.updateCharger({ siteId, body: { gridLimitW: 9000 } });
  const { id: tariffId } = await api.addTariff({ siteId, body: tariff });
  const { id: scheduleId } = await api.addSchedule({ siteId, body: schedule });
  const { id: ruleId } = await api.addRule({ siteId, body: rule });
  const { id: importId } = await api.importFile({
    siteId,
    query: {},
    body: METER_FILE,
  });
  const { id: correctionId } = await api.createCorrection({
    siteId,
    body: correction,
  });
  await api.overrideBlock({ siteId, body: override });
  const [{ id: overrideId }] = await server.sql(
    'SELECT id FROM plan_overrides WHERE site_id = $1',
    [siteId],
  );
  const { id: commandId } = await api.postCommand({ siteId, body: command });
  const { id: memberId } = await api.inviteMember({
    siteId,
    body: { email: 'invited@example.com' },
  });
  await api.createTicket({ siteId, body: ticket });
  await member.api.createTicket({
    siteId,
    body: { subject: 'Private', body: 'Only mine' },
  });
  await server.get(Notifier).raise({
    siteId,
    kind: 'charger_fault',
    key: 'first',
    title: 'Charger fault',
    body: 'Check it.',
  });
  await server.runJobs();

  const spareCode = async () => {
    const spare = await server.addGateway();
    await spare.send();
    return spare.pairingCode;
  };
  const { email, password } = owner;
  const details = {
    ...BRUSSELS_HOME,
    timezone: 'Europe/Paris',
    currency: 'EUR',
  };

  const requests: { [Name in RouteName]?: RequestOf<Name> } = {
    signUp: { body: { email: 'new@example.com', password, locale: 'en-GB' } },
    requestMagicLink: { body: { email: 'new@example.com' } },
    confirmCode: { body: { challengeId: siteId, code: '123456' } },
    signIn: { body: { email, password } },
    setPassword: { body: { password, currentPassword: password } },
    listSites: { query: { month: '2026-01-01' } },
    pairSite: { body: { ...details, pairingCode: await spareCode() } },
    updateSite: { siteId, body: details },
    findPostcode: { query: { country: 'BE', postcode: '9000' } },
    inviteMember: {
      siteId,
      body: { email: 'guest@example.com', role: 'member' },
    },
    removeMember: { siteId, memberId },
    acceptInvitation: { invitationId: memberId },
    declineInvitation: { invitationId: memberId },
    markNotificationsRead: { body: { upTo: toIso(start) } },
    updateNotificationSettings: { body: { connection: false } },
    exportMyData: { query: { siteId } },
    createTicket: { siteId, body: ticket },
    sendMessages: { body: gateway.message(report('plugged')) },
    fetchCommands: { query: { wait: 0 } },
    acknowledgeCommand: { commandId, body: { ok: false, reason: 'Stuck' } },
    postCommand: { siteId, body: command },
    getCommand: { siteId, commandId },
    updateBattery: {
      siteId,
      body: { mode: 'grid_charge', targetSoc: 80, reserveSoc: 30 },
    },
    updateCharger: { siteId, body: { priority: 'solar_cheap' } },
    previewSchedule: { siteId, body: schedule },
    addSchedule: { siteId, body: schedule },
    updateSchedule: {
      siteId,
      scheduleId,
      body: { ...schedule, skipNext: true },
    },
    deleteSchedule: { siteId, scheduleId },
    listChargeSessions: { siteId, query: january },
    exportChargeSessions: { siteId, query: january },
    setOptimisationMode: { siteId, body: { optimisationMode: 'auto' } },
    overrideBlock: { siteId, body: override },
    undoOverride: { siteId, overrideId },
    addDevice: {
      siteId,
      body: { id: dryerId, kind: 'appliance_meter', name: 'Dryer' },
    },
    updateDevice: {
      siteId,
      deviceId,
      body: { kind: 'socket', name: 'Heater' },
    },
    removeDevice: { siteId, deviceId },
    carryOnDevice: { siteId, deviceId: oldPumpId, body: { successorId } },
    replaceGateway: { siteId, body: { pairingCode: await spareCode() } },
    addRule: { siteId, body: rule },
    updateRule: { siteId, ruleId, body: rule },
    deleteRule: { siteId, ruleId },
    getReadings: {
      siteId,
      query: { ...january, resolution: 'day', loads: true, deviceId },
    },
    exportReadings: { siteId, query: { ...january, resolution: 'day' } },
    getComparison: { siteId, query: comparison },
    exportComparison: { siteId, query: comparison },
    importFile: {
      siteId,
      query: { preview: false, fileName: 'meter.csv' },
      body: METER_FILE,
    },
    undoImport: { siteId, importId },
    createCorrection: { siteId, body: correction },
    undoCorrection: { siteId, correctionId },
    addTariff: { siteId, body: { ...tariff, validFrom: '2026-03-01' } },
    replaceTariff: { siteId, tariffId, body: tariff },
    deleteTariff: { siteId, tariffId },
    listPricePoints: { siteId, query: january },
    getSavings: { siteId, query: { year: 2026 } },
  };
  const requestFor = (name: RouteName) => requests[name] ?? site;
  return { owner, member, siteId, gateway, requestFor };
}

export type FurnishedSite = Awaited<ReturnType<typeof furnishSite>>;
