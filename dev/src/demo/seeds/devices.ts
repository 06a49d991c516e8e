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

async function addDevices({
  siteId,
  owner: { api },
  spec,
}: DemoSite): Promise<void> {
  for (const { id, key } of await api.discoverDevices({ siteId })) {
    const device = spec.devices.find(each => each.key === key);
    if (!device || device.name === LEFT_TO_ADD) continue;
    const { kind, name } = device;
    await api.addDevice({ siteId, body: { id, kind, name } });
    for (const terms of RULES[name] ?? []) {
      await api.addRule({ siteId, body: { deviceId: id, ...terms } });
    }
  }
}

export async function seedDevices({ newSites }: Demo): Promise<void> {
  await Promise.all(newSites.map(addDevices));
}
