import type { GatewayMessage, Instruction } from '@noonwatt/core/contract';
import { type Instant, SECOND } from '@noonwatt/core/time';

export const REPORT_INTERVAL_MS = 10 * SECOND;

/** What the meters show: a message without its sender and time. */
export type Measurement = Omit<GatewayMessage, 'serial' | 'ts' | 'bootId'>;

export type Outcome =
  { ok: true; takesEffectAt: Instant } | { ok: false; reason: string };

/** What a gateway is wired to. Its time only moves forward. */
export interface Installation {
  /** Undefined while the meters give nothing. */
  measure(at: Instant): Measurement | undefined;
  obey(instruction: Instruction, at: Instant): Outcome;
  /** Called for as long as the server is out of reach. */
  fallBack?(at: Instant): void;
  dropCommands?(): void;
}
