import type { RequestOf } from '@noonwatt/core/contract';
import { api } from './api';
import { readingsStore, recordedDaysStore } from './history.store';
import { RemoteStore } from './remote/remote-store';

export const correctionsStore = new RemoteStore('listCorrections');

/** After a change to the past, so that History is right when it comes back. */
export async function refreshRecord(): Promise<void> {
  await Promise.all([readingsStore.refresh(), recordedDaysStore.refresh()]);
}

export async function createCorrection(
  request: RequestOf<'createCorrection'>,
): Promise<void> {
  await api.createCorrection(request);
  await Promise.all([correctionsStore.refresh(), refreshRecord()]);
}

export async function undoCorrection(
  request: RequestOf<'undoCorrection'>,
): Promise<void> {
  await api.undoCorrection(request);
  await Promise.all([correctionsStore.refresh(), refreshRecord()]);
}
