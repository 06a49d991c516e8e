import type { Unsubscribe } from './device';

export interface PushMessage {
  title: string;
  body: string;
}

/** Delivers messages to the phone and shows them as system notifications. */
export interface PushChannel {
  register(userId: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
