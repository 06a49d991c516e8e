import type { RequestOf } from '@noonwatt/core/contract';
import type { Demo, DemoSite } from '../demo.ts';

type Terms = Omit<RequestOf<'addRule'>['body'], 'deviceId'>;
const WEEKDAYS = [1, 2, 3, 4, 5];

/** By the name of the device. */
const RULES: Record<string, Terms[]> = {
  Boiler: [
    { trigger: 'surplus', thresholdW: 1800, action: 'on', maxRuntimeMin: 120 },
    {
      trigger: 'time',
      startTime: '17:00',
      endTime: '21:00',
      days: WEEKDAYS,
      action: 'off',
    },
  ],
  'Heat pump': [
    { trigger: 'price', priceBelow: 0.2, action: 'boost', maxRuntimeMin: 90 },
  ],
  'Towel rail': [
    {
      trigger: 'time',
      startTime: '06:30',
      endTime: '07:30',
      days: WEEKDAYS,
      action: 'on',
    },
  ],
  'Forklift bay 1': [{ trigger: 'surplus', thresholdW: 3000, action: 'on' }],
};

/** So that "Add device" has something to find. */
const LEFT_TO_ADD = 'Dishwasher';

/** Through the API, each of a site's 50 devices would have it planned anew. */
const ADD_DEVICE = `
  UPDATE devices SET kind = $3, name = $4 WHERE site_id = $1 AND key = $2`;

async function addDevices(
  { server }: Demo,
  { siteId, owner: { api }, spec }: DemoSite,
): Promise<void> {
  for (const { key, kind, name } of spec.devices) {
    if (name === LEFT_TO_ADD) continue;
    await server.sql(ADD_DEVICE, [siteId, key, kind, name]);
  }
  for (const { id, name } of await api.listDevices({ siteId })) {
    for (const terms of RULES[name] ?? []) {
      await api.addRule({ siteId, body: { deviceId: id, ...terms } });
    }
  }
}

export async function seedDevices(demo: Demo): Promise<void> {
  await Promise.all(demo.newSites.map(site => addDevices(demo, site)));
}
