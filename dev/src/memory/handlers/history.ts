import type { historyRoutes } from '@noonwatt/core/contract';
import {
  exportHeader,
  exportRows,
  planExport,
  timelineOf,
  toLoadReadings,
  toReadings,
} from '@noonwatt/core/history';
import { stringify } from 'csv-stringify/sync';
import type { HandlersOf } from '../handler.ts';
import {
  recordedDevicesOf,
  figuresOf,
  recordedSpansOf,
} from '../memory-record.ts';

export const historyHandlers: HandlersOf<typeof historyRoutes> = {
  getReadings({ site, query, now }) {
    const timeline = timelineOf(query, site.details.timezone, now);
    const figures = figuresOf(site, timeline, now);
    return {
      ...toReadings(figures, now),
      ...toLoadReadings(figures, query, recordedDevicesOf(site)),
    };
  },

  listRecordedDays: ({ site, now }) => recordedSpansOf(site, now),

  exportReadings({ site, query, now }) {
    const devices = recordedDevicesOf(site);
    const { timelines } = planExport(
      query,
      recordedSpansOf(site, now),
      site.details.timezone,
      now,
    );
    const rows = timelines.flatMap(timeline =>
      exportRows(figuresOf(site, timeline, now), devices),
    );
    return stringify([exportHeader(devices), ...rows]);
  },
};
