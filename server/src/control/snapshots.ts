import { Injectable } from '@nestjs/common';
import type { Stay } from '@noonwatt/core/charging';
import {
  type ControlPlan,
  defaultControlPlan,
  type ControlState,
  INITIAL_CONTROL_STATE,
  pendingCommands,
  withMessages,
  withOutcomes,
} from '@noonwatt/core/control-loop';
import { type GatewayMessage, isOnline } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { CommandQueue } from '../commands/command-queue.ts';
import { Database } from '../database/database.ts';
import { notFound } from '../http/index.ts';
import { READ_SNAPSHOTS } from './control.queries.ts';

interface SnapshotRow {
  siteId: string;
  version: number;
  controlState: ControlState | null;
  reportedAt: Instant;
  /** Null before the site's first plan. */
  controlPlan: ControlPlan | null;
  isPlanStale: boolean;
  latest: GatewayMessage | null;
  lastSeenAt: Instant | null;
}

/** A site as control finds it. */
export interface Snapshot extends SnapshotRow {
  now: Instant;
  isOnline: boolean;
  hasPlan: boolean;
  controlPlan: ControlPlan;
  stored: ControlState;
  /** The stored one, with what has become of its commands since. */
  controlState: ControlState;
}

interface CaughtUp extends Pick<Snapshot, 'controlState' | 'reportedAt'> {
  /** Those that the messages began, added to or ended. */
  stays: Stay[];
  report: GatewayMessage | null;
}

/** Brings the state up to the messages that it has not seen yet. */
export function catchUp(
  { controlState, reportedAt, latest }: Snapshot,
  messages: GatewayMessage[] = latest ? [latest] : [],
): CaughtUp {
  const unseen = messages.filter(({ ts }) => Date.parse(ts) > reportedAt);
  const newest = unseen.at(-1);
  return {
    ...withMessages(controlState, unseen),
    report: newest ?? latest,
    reportedAt: newest ? Date.parse(newest.ts) : reportedAt,
  };
}

/** Reads all that a cycle needs, for many sites at once. */
@Injectable()
export class Snapshots {
  constructor(
    private readonly db: Database,
    private readonly commands: CommandQueue,
    private readonly clock: Clock,
  ) {}

  async readAll(siteIds: string[]): Promise<Snapshot[]> {
    const rows = await this.db.query<SnapshotRow>(READ_SNAPSHOTS, [siteIds]);
    const pending = rows.flatMap(row =>
      pendingCommands(row.controlState ?? INITIAL_CONTROL_STATE),
    );
    const outcomes = await this.commands.findAll(pending.map(({ id }) => id));
    const now = this.clock.now();
    return rows.map(row => {
      const stored = row.controlState ?? INITIAL_CONTROL_STATE;
      // A gateway with a wrong clock is heard, but its figures are not of now.
      const hasFigures = isOnline(row.latest && Date.parse(row.latest.ts), now);
      return {
        ...row,
        now,
        isOnline: hasFigures && isOnline(row.lastSeenAt, now),
        hasPlan: row.controlPlan !== null,
        controlPlan: row.controlPlan ?? defaultControlPlan(row.siteId),
        stored,
        controlState: withOutcomes(stored, outcomes, now),
      };
    });
  }

  async read(siteId: string): Promise<Snapshot> {
    const [snapshot] = await this.readAll([siteId]);
    if (!snapshot) throw notFound();
    return snapshot;
  }
}
