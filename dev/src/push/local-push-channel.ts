import type {
  PushChannel,
  PushMessage,
  Unsubscribe,
} from '@noonwatt/app/src/domain';

type Listener = (message: PushMessage) => void;

/** A push channel without a vendor: its messages come from `emit`. */
export class LocalPushChannel implements PushChannel {
  private readonly listeners = new Set<Listener>();
  private isRegistered = false;

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onMessage(listener: Listener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** As with a real vendor, nothing reaches a phone that is not registered. */
  emit(message: PushMessage): void {
    if (!this.isRegistered) return;
    for (const listener of this.listeners) listener(message);
  }
}

export const TEST_PUSH: PushMessage = {
  title: 'Test message',
  body: 'Push messages reach this phone.',
};
