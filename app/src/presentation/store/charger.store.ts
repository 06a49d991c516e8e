import type { RequestOf } from '@noonwatt/core/contract';
import { api } from './api';
import { LIVE_POLL_MS } from './live.store';
import { RemoteStore } from './remote/remote-store';

export const chargerStore = new RemoteStore('getCharger', {
  pollMs: LIVE_POLL_MS,
});
export const schedulesStore = new RemoteStore('listSchedules', {
  pollMs: 6 * LIVE_POLL_MS,
});
export const previewStore = new RemoteStore('previewSchedule', {
  persist: false,
  keep: 2,
});
export const chargeSessionsStore = new RemoteStore('listChargeSessions');

export async function updateCharger(
  request: RequestOf<'updateCharger'>,
): Promise<void> {
  const { siteId } = request;
  chargerStore.set({ siteId }, await api.updateCharger(request));
}

/** A schedule changes the plan, and can change the priority. */
async function afterScheduleChange(): Promise<void> {
  await Promise.all([schedulesStore.refresh(), chargerStore.refresh()]);
}

export async function addSchedule(
  request: RequestOf<'addSchedule'>,
): Promise<void> {
  await api.addSchedule(request);
  await afterScheduleChange();
}

export async function updateSchedule(
  request: RequestOf<'updateSchedule'>,
): Promise<void> {
  await api.updateSchedule(request);
  await afterScheduleChange();
}

export async function deleteSchedule(
  request: RequestOf<'deleteSchedule'>,
): Promise<void> {
  await api.deleteSchedule(request);
  await afterScheduleChange();
}
