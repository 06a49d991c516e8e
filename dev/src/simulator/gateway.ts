import {
  ACK_TIMEOUT_MS,
  type Command,
  type GatewayMessage,
  MAX_MESSAGE_AGE_MS,
  MAX_MESSAGES_A_BATCH,
} from '@noonwatt/core/contract';
import { type Instant, MINUTE, SECOND, toIso } from '@noonwatt/core/time';
import {
  type Acknowledgement,
  type GatewayLink,
  Unreachable,
} from './gateway-link.ts';
import type { House } from './house.ts';
import { type Installation, REPORT_INTERVAL_MS } from './installation.ts';

const FALL_BACK_AFTER_MS = 15 * MINUTE;
const CLOCK_TOLERANCE_MS = 2 * SECOND;

interface GatewayOptions<Site extends Installation> {
  serial: string;
  house: Site;
  link: GatewayLink;
  clock: { now(): Instant };
}

/**
 * A gateway's firmware. It has no timer of its own: tests call `step` after
 * moving the clock, and `runGateway` drives it in real time.
 */
export class SimulatedGateway<Site extends Installation = House> {
  readonly serial: string;
  readonly house: Site;
  /** Every command that has reached it, oldest first. */
  readonly commands: Command[] = [];

  /** While false it goes on measuring, keeps a backlog, and falls back. */
  linkUp = true;
  /** How long a command waits before it is obeyed and acknowledged. */
  ackDelayMs = 0;
  /** So many commands are obeyed without the server hearing of it. */
  acksToLose = 0;

  private readonly backlog: GatewayMessage[] = [];
  private readonly acks: [commandId: string, Acknowledgement][] = [];
  private waiting: { command: Command; receivedAt: Instant }[] = [];
  private bootId = '';
  private boots = 0;
  private clockCorrectionMs = 0;
  private lastContactAt = 0;
  private lastMeasuredAt = -Infinity;
  private nextReportAt = 0;
  private extraReportAt = Infinity;
  private sending = Promise.resolve();

  constructor(private readonly options: GatewayOptions<Site>) {
    this.serial = options.serial;
    this.house = options.house;
    this.boot();
  }

  /** One whole round: reports up to the present, then fetches and obeys. */
  async step(): Promise<void> {
    await this.reportNow();
    await this.listen(0);
  }

  /** Reports the present without waiting for the next regular message. */
  reportNow(): Promise<void> {
    if (this.nextReportAt > this.now()) this.measure(this.now());
    return this.work();
  }

  /** Does whatever has fallen due: measuring, obeying and sending. */
  work(): Promise<void> {
    this.measureDue();
    this.obeyDue();
    this.measureDue();
    const sent = this.sending.then(() => this.overLink(() => this.sendAll()));
    this.sending = sent.catch(() => undefined);
    return sent;
  }

  /** One poll for commands. */
  async listen(waitSeconds: number, signal?: AbortSignal): Promise<void> {
    await this.overLink(async () => {
      const commands = await this.options.link.poll(waitSeconds, signal);
      // A link that was cut during the poll loses its answer.
      if (!this.linkUp) return;
      const receivedAt = this.now();
      this.commands.push(...commands);
      this.waiting.push(...commands.map(command => ({ command, receivedAt })));
    });
    await this.work();
  }

  /** Loses every command, and measures nothing of the time since its last step. */
  reboot(): void {
    this.dropCommands();
    this.boot();
  }

  private boot(): void {
    this.lastContactAt = this.nextReportAt = this.now();
    this.bootId = `${this.now()}-${++this.boots}`;
  }

  private now(): Instant {
    return this.options.clock.now() + this.clockCorrectionMs;
  }

  private dropCommands(): void {
    this.waiting = [];
    this.house.dropCommands?.();
  }

  private measureDue(): void {
    const now = this.now();
    this.nextReportAt = Math.max(this.nextReportAt, now - MAX_MESSAGE_AGE_MS);
    for (;;) {
      const at = Math.min(this.nextReportAt, this.extraReportAt);
      if (at > now) return;
      if (at === this.extraReportAt) this.extraReportAt = Infinity;
      if (at === this.nextReportAt) this.nextReportAt += REPORT_INTERVAL_MS;
      this.measure(at);
    }
  }

  private measure(dueAt: Instant): void {
    // The server takes a second message with the same stamp for a repeat.
    const at = Math.max(dueAt, this.lastMeasuredAt + 1);
    this.lastMeasuredAt = at;
    if (at - this.lastContactAt > FALL_BACK_AFTER_MS) this.house.fallBack?.(at);
    const { serial, bootId } = this;
    const flows = this.house.measure(at);
    if (flows) this.backlog.push({ serial, ts: toIso(at), bootId, ...flows });
  }

  private obeyDue(): void {
    const now = this.now();
    const due = this.waiting.filter(
      ({ receivedAt }) => receivedAt + this.ackDelayMs <= now,
    );
    this.waiting = this.waiting.slice(due.length);
    for (const { command, receivedAt } of due) {
      const hasFailed =
        now >= Date.parse(command.expiresAt) ||
        now >= receivedAt + ACK_TIMEOUT_MS;
      if (!hasFailed) this.obey(command, now);
    }
  }

  private obey(command: Command, now: Instant): void {
    const outcome = this.house.obey(command, now);
    if (outcome.ok && outcome.takesEffectAt > now) {
      this.extraReportAt = outcome.takesEffectAt;
    } else if (outcome.ok) this.measure(now);

    if (this.acksToLose > 0) this.acksToLose--;
    else this.acks.push([command.id, outcome.ok ? { ok: true } : outcome]);
  }

  private async overLink(exchange: () => Promise<void>): Promise<void> {
    try {
      if (this.linkUp) await exchange();
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
    }
  }

  /** The newest message goes first and alone, so that the live view is right. */
  private async sendAll(): Promise<void> {
    for (const ack of this.acks.splice(0)) {
      await this.options.link.acknowledge(...ack);
    }
    if (this.backlog.length > 0) await this.send(this.backlog.length - 1, 1);
    while (this.backlog.length > 0) await this.send(0, MAX_MESSAGES_A_BATCH);
  }

  private async send(from: number, count: number): Promise<void> {
    const batch = this.backlog.slice(from, from + count);
    const sentAt = this.now();
    const receipt = await this.options.link.send(batch);
    this.backlog.splice(from, batch.length);
    this.followServerTime(Date.parse(receipt.serverTime), sentAt);
    this.lastContactAt = this.now();
    if (!receipt.paired) this.dropCommands();
  }

  private followServerTime(serverTime: Instant, sentAt: Instant): void {
    const isRight =
      serverTime >= sentAt - CLOCK_TOLERANCE_MS &&
      serverTime <= this.now() + CLOCK_TOLERANCE_MS;
    if (isRight) return;
    this.clockCorrectionMs += serverTime - this.now();
    this.lastMeasuredAt = -Infinity;
    this.nextReportAt = serverTime;
  }
}
