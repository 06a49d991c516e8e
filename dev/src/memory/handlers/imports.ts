import { randomUUID } from 'node:crypto';
import {
  type FileSummary,
  type Import,
  importErrors,
  type importRoutes,
} from '@noonwatt/core/contract';
import { byName, FLOWS, sumKnown } from '@noonwatt/core/energy';
import { addDays, dayInterval, localDateAt, toIso } from '@noonwatt/core/time';
import { simulateQuarters } from '../../simulator/past.ts';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import { keptFor } from '../memory-state.ts';

const importsOf = keptFor<MemorySite, Import[]>(() => []);

/** No file is read: each stands for the day before the site's history starts. */
function summaryFor(site: MemorySite): FileSummary {
  const { timezone } = site.details;
  const day = addDays(localDateAt(site.recordedFrom, timezone), -1);
  const { start, end } = dayInterval(day, timezone);
  const series = simulateQuarters(site.spec, { start, end });
  return {
    layout: 'Plain CSV',
    start: toIso(start),
    end: toIso(end),
    rows: series.length,
    totals: byName(FLOWS, flow => sumKnown(series[flow])),
  };
}

export const importHandlers: HandlersOf<typeof importRoutes> = {
  listImports: ({ site }) => importsOf(site),

  importFile({ site, query: { preview, fileName = null }, now }) {
    const summary = summaryFor(site);
    if (preview) {
      const importedShare = Math.min(1, importsOf(site).length);
      return {
        ...summary,
        stepMinutes: 15,
        loads: [],
        gatewayShare: 0,
        importedShare,
      };
    }
    const stored = {
      ...summary,
      id: randomUUID(),
      fileName,
      createdAt: toIso(now),
    };
    importsOf(site).unshift(stored);
    return stored;
  },

  undoImport({ site, importId }) {
    const index = importsOf(site).findIndex(({ id }) => id === importId);
    if (index < 0) throw importErrors.notFound();
    importsOf(site).splice(index, 1);
  },
};
