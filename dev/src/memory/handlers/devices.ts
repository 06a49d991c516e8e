import {
  ACTIONS_BY_KIND,
  type Device,
  type DeviceDetails,
  deviceErrors,
  type deviceRoutes,
  impliedDetails,
  type RuleDraft,
} from '@noonwatt/core/contract';
import { deviceOf } from '@noonwatt/core/control-loop';
import { knownOrNull, sumKnown } from '@noonwatt/core/energy';
import type { DeviceRule, DeviceSetup } from '@noonwatt/core/planning';
import { dayInterval, type Instant, localDateAt } from '@noonwatt/core/time';
import { sort } from 'd3-array';
import { setupOf, statusOf } from '../control.ts';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import { keptFor } from '../memory-state.ts';

interface MemoryDevice extends DeviceSetup, DeviceDetails {
  rules: DeviceRule[];
}

const keptDevices = keptFor<MemorySite, MemoryDevice[]>(() => []);

/** The added devices. Control shares this very list. */
export function devicesOf(site: MemorySite): MemoryDevice[] {
  const devices = keptDevices(site);
  setupOf(site).devices = devices;
  return devices;
}

export function findDevice(site: MemorySite, deviceId: string): MemoryDevice {
  const device = devicesOf(site).find(({ id }) => id === deviceId);
  if (!device) throw deviceErrors.notFound();
  return device;
}

export function addIfNew(
  site: MemorySite,
  { deviceId: id, action }: RuleDraft,
): void {
  const key = site.reportedKey(id);
  if (!key || devicesOf(site).some(added => added.id === id)) return;
  devicesOf(site).push({ id, key, ...impliedDetails(key, action), rules: [] });
}

function todaysEnergy(
  site: MemorySite,
  now: Instant,
): (deviceId: string) => number | null {
  const { timezone } = site.details;
  const { deviceWh } = site.quarters(
    dayInterval(localDateAt(now, timezone), timezone),
  );
  return id => knownOrNull(sumKnown(deviceWh.get(id) ?? new Float64Array()));
}

function presenter(
  site: MemorySite,
  now: Instant,
): (device: MemoryDevice) => Device {
  const status = statusOf(site, now);
  const todayWh = todaysEnergy(site, now);
  return device => {
    const key = site.deviceId(device.key) === device.id ? device.key : null;
    return deviceOf(
      { ...device, key, siteId: site.id },
      status,
      todayWh(device.id),
    );
  };
}

function checkName(
  site: MemorySite,
  id: string,
  name: string | undefined,
): void {
  if (devicesOf(site).some(other => other.name === name && other.id !== id))
    throw deviceErrors.nameTaken();
}

export const deviceHandlers: HandlersOf<typeof deviceRoutes> = {
  listDevices: ({ site, now }) =>
    sort(devicesOf(site), ({ name }) => name).map(presenter(site, now)),

  discoverDevices({ site, now }) {
    const todayWh = todaysEnergy(site, now);
    return (site.gateway.newest?.devices ?? [])
      .map(reported => ({
        ...reported,
        key: reported.id,
        id: site.deviceId(reported.id),
      }))
      .filter(({ id }) => !devicesOf(site).some(added => added.id === id))
      .map(found => ({ ...found, todayWh: todayWh(found.id) }));
  },

  addDevice({ site, now, body }) {
    const key = site.reportedKey(body.id);
    if (!key) throw deviceErrors.notFound();
    if (devicesOf(site).some(({ id }) => id === body.id))
      throw deviceErrors.alreadyAdded();
    checkName(site, body.id, body.name);
    const device = { ...body, key, rules: [] };
    devicesOf(site).push(device);
    return presenter(site, now)(device);
  },

  updateDevice({ site, now, deviceId, body }) {
    const device = findDevice(site, deviceId);
    const actions = ACTIONS_BY_KIND[body.kind ?? device.kind];
    if (device.rules.some(({ action }) => !actions.includes(action)))
      throw deviceErrors.rulesInTheWay();
    checkName(site, deviceId, body.name);
    Object.assign(device, body);
    return presenter(site, now)(device);
  },

  removeDevice({ site, deviceId }) {
    const devices = devicesOf(site);
    devices.splice(devices.indexOf(findDevice(site, deviceId)), 1);
  },
};
