import type { RequestOf } from '@noonwatt/core/contract';
import { api } from './api';
import { refreshRecord } from './history.store';
import { RemoteStore } from './remote/remote-store';

export const correctionsStore = new RemoteStore('listCorrections');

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
