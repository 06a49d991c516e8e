import { SECOND } from '@noonwatt/core/time';
import { RemoteStore } from './remote/remote-store';

/** As often as a gateway reports. */
export const LIVE_POLL_MS = 10 * SECOND;

export const liveStore = new RemoteStore('getLive', { pollMs: LIVE_POLL_MS });
