import { randomUUID } from 'node:crypto';
import {
  correctionErrors,
  type correctionRoutes,
  deviceErrors,
} from '@noonwatt/core/contract';
import { displacedWh, toRecordCorrection } from '@noonwatt/core/history';
import { toIso } from '@noonwatt/core/time';
import type { HandlersOf } from '../handler.ts';
import {
  correctionsOf,
  recordedDevicesOf,
  recordOf,
} from '../memory-record.ts';

export const correctionHandlers: HandlersOf<typeof correctionRoutes> = {
  listCorrections: ({ site }) =>
    [...correctionsOf(site).values()].map(({ listed }) => listed).reverse(),

  createCorrection({ site, role, body, now }) {
    const change = toRecordCorrection(body, site.seenAs(role), now);
    const device = recordedDevicesOf(site).find(
      ({ id }) => id === body.deviceId,
    );
    if (body.deviceId && !device) throw deviceErrors.notFound();
    const listed = {
      id: randomUUID(),
      from: toIso(change.start),
      to: toIso(change.end),
      target: body.target,
      deviceId: device?.id ?? null,
      deviceName: device?.name ?? null,
      wh: body.wh,
      originalWh: displacedWh(recordOf(site, change, now), change),
      note: body.note ?? null,
      createdAt: toIso(now),
    };
    correctionsOf(site).set(listed.id, { ...change, listed });
    return listed;
  },

  undoCorrection({ site, correctionId }) {
    if (!correctionsOf(site).delete(correctionId))
      throw correctionErrors.notFound();
  },
};
