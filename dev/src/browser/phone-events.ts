import type { PushMessage, Unsubscribe } from '@noonwatt/app/src/domain';

/** What can befall a phone from outside. The panel and the tests send these. */
export interface PhoneEvents {
  relaunch: null;
  /** A link that opens the app. */
  link: string;
  /** A code held before the camera. */
  scan: string;
  push: PushMessage;
}

export function sendPhoneEvent<Name extends keyof PhoneEvents>(
  name: Name,
  detail: PhoneEvents[Name],
): void {
  const channel = new BroadcastChannel(name);
  channel.postMessage(detail);
  channel.close();
}

export function onPhoneEvent<Name extends keyof PhoneEvents>(
  name: Name,
  listener: (detail: PhoneEvents[Name]) => void,
): Unsubscribe {
  const channel = new BroadcastChannel(name);
  channel.onmessage = event => listener(event.data);
  return () => channel.close();
}
