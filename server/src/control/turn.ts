import { randomUUID } from 'node:crypto';
import type {
  ChargerNotice,
  SessionMeter,
  Stay,
} from '@noonwatt/core/charging';
import {
  type Brief,
  hasPlanRunOut,
  type Ledger,
  outdatesPlan,
  type PendingCommand,
  steer,
  takeNotices,
  withMeter,
} from '@noonwatt/core/commands';
import {
  commandErrors,
  type CommandRequest,
  type GatewayMessage,
} from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import { catchUp, type Snapshot } from './snapshots.ts';

/** The sessions from `since` to `until`, counted again from stored samples. */
interface Recount {
  since: Instant;
  until: Instant;
  meter: SessionMeter;
  stays: Stay[];
}

/** A reason to look at a site. With none given, its settings or plan are new. */
export interface Turn {
  siteId: string;
  /** Fresh ones, oldest first. */
  messages?: GatewayMessage[];
  cameBack?: boolean;
  request?: CommandRequest;
  recount?: Recount;
}

/** What a turn comes to. It is committed whole, or not at all. */
export interface Effects {
  turn: Turn;
  snapshot: Snapshot;
  ledger: Ledger;
  reportedAt: Instant;
  stays: Stay[];
  commands: PendingCommand[];
  notices: ChargerNotice[];
  /** A whole fleet can come back at once, and must not delay a plug-in's plan. */
  replan: 'at once' | 'in turn' | null;
}

function afterRecount(snapshot: Snapshot, { meter, until }: Recount): Snapshot {
  return {
    ...snapshot,
    ledger: withMeter(snapshot.ledger, meter),
    reportedAt: until,
  };
}

function steered(
  watched: Effects,
  brief: Brief,
  report: GatewayMessage,
): Effects {
  const { turn, snapshot, ledger } = watched;
  const { now, stored, isPlanStale } = snapshot;
  const { request, cameBack, messages } = turn;
  const steering = steer({
    now,
    ledger,
    brief,
    report,
    request,
    cameBack,
    newId: randomUUID,
  });
  const effects = {
    ...watched,
    ledger: steering.ledger,
    commands: steering.commands,
  };
  if (outdatesPlan(stored, steering.ledger))
    return { ...effects, replan: 'at once' };
  // Notices speak of the plan, so they wait for the turn that follows a new one.
  if (isPlanStale || cameBack) return effects;
  return {
    ...effects,
    ...takeNotices(steering, brief, now),
    replan: messages && hasPlanRunOut(steering, brief) ? 'at once' : null,
  };
}

/** Throws an `ApiError` when it refuses a user's request. */
export function effectsOf(turn: Turn, snapshot: Snapshot): Effects {
  const { messages, cameBack, request, recount } = turn;
  const { brief, isOnline, isPlanStale } = snapshot;
  if (request && !isOnline) throw commandErrors.installationOffline();
  const start = recount ? afterRecount(snapshot, recount) : snapshot;
  const { ledger, stays, report, reportedAt } = catchUp(start, messages);
  const watched: Effects = {
    turn,
    snapshot,
    ledger,
    reportedAt,
    stays: [...(recount?.stays ?? []), ...stays],
    commands: [],
    notices: [],
    replan: cameBack || (!brief && !isPlanStale) ? 'in turn' : null,
  };
  return brief && report && isOnline
    ? steered(watched, brief, report)
    : watched;
}
