import type { ReadingsRange } from '@noonwatt/core/contract';
import { SECOND } from '@noonwatt/core/time';
import { shareCsv } from './api';
import { RemoteStore } from './remote/remote-store';

/** With the server's roll-ups, what was measured shows within a minute. */
export const RUNNING_PERIOD_POLL_MS = 20 * SECOND;

const PERIODS_KEPT = 60;

export const readingsStore = new RemoteStore('getReadings', {
  keep: PERIODS_KEPT,
});
export const recordedDaysStore = new RemoteStore('listRecordedDays');

/** After a change to the past, so that History is right when it comes back. */
export async function refreshRecord(): Promise<void> {
  await Promise.all([readingsStore.refresh(), recordedDaysStore.refresh()]);
}

export function sharePeriod(
  siteId: string,
  query: ReadingsRange,
  title: string,
): Promise<void> {
  return shareCsv('exportReadings', { siteId, query }, title);
}

export function shareWholeRecord(siteId: string, title: string): Promise<void> {
  return shareCsv('exportReadings', { siteId, query: {} }, title);
}
