import { randomUUID } from 'node:crypto';
import {
  type Command,
  type GatewayMessage,
  isOnline,
  type MessageReceipt,
  PAIRING_CODE_LENGTH,
} from '@noonwatt/core/contract';
import { type Instant, toIso } from '@noonwatt/core/time';
import type {
  Acknowledgement,
  GatewayLink,
} from '../simulator/gateway-link.ts';
import { SimulatedGateway } from '../simulator/gateway.ts';
import type { House } from '../simulator/house.ts';

/** The API's end of a simulated gateway's link. */
export class MemoryGateway implements GatewayLink {
  readonly pairingCode = randomUUID()
    .slice(0, PAIRING_CODE_LENGTH)
    .toUpperCase();
  /** Its switches stop the sending and delay acknowledgements. */
  readonly simulator: SimulatedGateway;
  /** The gateway fetches and answers those that are queued. */
  readonly commands: Command[] = [];
  newest: GatewayMessage | undefined;
  lastSeenAt: Instant | null = null;

  constructor(
    house: House,
    private readonly clock: { now(): Instant },
  ) {
    const serial = `NW${this.pairingCode}`;
    this.simulator = new SimulatedGateway({ serial, house, clock, link: this });
  }

  get online(): boolean {
    return isOnline(this.lastSeenAt, this.clock.now());
  }

  async send(messages: GatewayMessage[]): Promise<MessageReceipt> {
    for (const message of messages) {
      if (message.ts > (this.newest?.ts ?? '')) this.newest = message;
    }
    this.lastSeenAt = this.clock.now();
    const serverTime = toIso(this.lastSeenAt);
    return { serverTime, paired: true, accepted: messages.length, refused: [] };
  }

  async poll(): Promise<Command[]> {
    const queued = this.commands.filter(({ state }) => state === 'queued');
    for (const command of queued) command.state = 'sent';
    return queued;
  }

  async acknowledge(
    id: string,
    { ok, reason }: Acknowledgement,
  ): Promise<void> {
    const command = this.commands.find(each => each.id === id);
    if (command?.state !== 'sent') return;
    command.state = ok ? 'acked' : 'failed';
    command.failure = ok ? null : 'refused';
    command.reason = reason ?? null;
  }
}
