import type { RequestOf } from '@noonwatt/core/contract';
import type { Demo } from '../demo.ts';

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
    { trigger: 'price', priceBelow: 0.18, action: 'boost', maxRuntimeMin: 90 },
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

/** The devices themselves came with their history. */
export async function seedDevices({ newSites }: Demo): Promise<void> {
  for (const { siteId, owner } of newSites) {
    for (const { id: deviceId, name } of await owner.api.listDevices({
      siteId,
    })) {
      for (const terms of RULES[name] ?? []) {
        await owner.api.addRule({ siteId, body: { deviceId, ...terms } });
      }
    }
  }
}
