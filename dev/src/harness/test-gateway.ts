import {
  type GatewayMessage,
  MAX_MESSAGES_A_BATCH,
  type MessageReceipt,
} from '@noonwatt/core/contract';
import { type Instant, toIso } from '@noonwatt/core/time';
import type { GatewayCredentials } from '@noonwatt/server/gateways/gateway-fleet';
import { type ApiClient, createApiClient } from './api-client.ts';
import type { TestServer } from './test-server.ts';

/** What is left out is now, no grid power, and a load that balances. */
export type MessageFields = Partial<Omit<GatewayMessage, 'ts'>> & {
  ts?: Instant | string;
};

/** A gateway that sends exactly what a test tells it to. */
export class TestGateway implements GatewayCredentials {
  readonly serial: string;
  readonly pairingCode: string;
  readonly secret: string;
  private lastStamp = { clock: NaN, repeats: 0 };

  constructor(
    credentials: GatewayCredentials,
    private readonly server: TestServer,
  ) {
    this.serial = credentials.serial;
    this.pairingCode = credentials.pairingCode;
    this.secret = credentials.secret;
  }

  /** Made on demand: a benchmark's thousands of gateways never use theirs. */
  get api(): ApiClient {
    return createApiClient(this.server.url, this.secret);
  }

  message({
    ts = this.stampNow(),
    ...fields
  }: MessageFields = {}): GatewayMessage {
    const { gridW = 0, solarW = 0, batteryW = 0 } = fields;
    return {
      serial: this.serial,
      ts: typeof ts === 'string' ? ts : toIso(ts),
      gridW,
      loadW: gridW + solarW + batteryW,
      devices: [],
      ...fields,
    };
  }

  /** One request. It resolves once the server's listeners are done with it. */
  async send(
    fields: MessageFields | MessageFields[] = {},
  ): Promise<MessageReceipt> {
    const body = Array.isArray(fields)
      ? fields.map(each => this.message(each))
      : this.message(fields);
    const receipt = await this.api.sendMessages({ body });
    await this.server.settled();
    return receipt;
  }

  /** Any number of messages, in as many batches as it takes. */
  async sendAll(messages: MessageFields[]): Promise<void> {
    for (let at = 0; at < messages.length; at += MAX_MESSAGES_A_BATCH) {
      await this.send(messages.slice(at, at + MAX_MESSAGES_A_BATCH));
    }
  }

  /** While the clock stands still, each message is a millisecond newer. */
  private stampNow(): Instant {
    const clock = this.server.clock.now();
    const repeats =
      clock === this.lastStamp.clock ? this.lastStamp.repeats + 1 : 0;
    this.lastStamp = { clock, repeats };
    return clock + repeats;
  }
}
