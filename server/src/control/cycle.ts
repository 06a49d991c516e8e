import { randomUUID } from 'node:crypto';
import type {
  ChargerNotice,
  SessionMeter,
  Stay,
} from '@noonwatt/core/charging';
import type { PendingCommand } from '@noonwatt/core/commands';
import {
  commandErrors,
  type CommandRequest,
  type GatewayMessage,
} from '@noonwatt/core/contract';
import {
  type ControlState,
  controlStep,
  hasPlanRunOut,
  outdatesPlan,
  takeNotices,
  withMeter,
} from '@noonwatt/core/control-loop';
import type { Instant } from '@noonwatt/core/time';
import type { Urgency } from '../commands/commands.queries.ts';
import { catchUp, type Snapshot } from './snapshots.ts';
import { awaitsSafetyCommand } from './urgency.ts';

/** The sessions from `since` to `until`, counted again from stored samples. */
interface Recount {
  since: Instant;
  until: Instant;
  meter: SessionMeter;
  stays: Stay[];
}

/** One pass of the loop over a site, with its cause. With none, its plan is new. */
export interface Cycle {
  siteId: string;
  /** Fresh ones, oldest first. */
  messages?: GatewayMessage[];
  cameBackAt?: Instant;
  request?: CommandRequest;
  recount?: Recount;
}

/** What a cycle comes to. It is committed whole, or not at all. */
export interface Effects {
  cycle: Cycle;
  snapshot: Snapshot;
  controlState: ControlState;
  reportedAt: Instant;
  stays: Stay[];
  commands: PendingCommand[];
  /** How soon the gateway must hear of its commands, if it has to. */
  urgency: Urgency | null;
  notices: ChargerNotice[];
  /** A whole fleet can come back at once, and must not delay a plug-in's plan. */
  replan: 'urgent' | 'routine' | null;
}

function afterRecount(snapshot: Snapshot, { meter, until }: Recount): Snapshot {
  return {
    ...snapshot,
    controlState: withMeter(snapshot.controlState, meter),
    reportedAt: until,
  };
}

/** Only messages bring a whole fleet's commands at once. */
function usualUrgency(
  { messages }: Cycle,
  commands: PendingCommand[],
): Urgency | null {
  if (commands.length === 0) return null;
  return messages ? 'routine' : 'urgent';
}

function withControlStep(metered: Effects, report: GatewayMessage): Effects {
  const { cycle, snapshot, controlState } = metered;
  const { now, stored, controlPlan, hasPlan, isPlanStale } = snapshot;
  const { request, cameBackAt, messages } = cycle;
  const step = controlStep({
    now,
    controlState,
    controlPlan,
    report,
    request,
    cameBackAt,
    newId: randomUUID,
  });
  const { setup } = controlPlan;
  const effects: Effects = {
    ...metered,
    controlState: step.controlState,
    commands: step.commands,
    urgency: awaitsSafetyCommand({ ...step, setup, report })
      ? 'urgent'
      : usualUrgency(cycle, step.commands),
  };
  if (outdatesPlan(controlPlan, stored, step.controlState)) {
    return { ...effects, replan: hasPlan ? 'urgent' : 'routine' };
  }
  // Notices speak of the plan, so they wait for the cycle that follows a new one.
  if (!hasPlan || isPlanStale || cameBackAt) return effects;
  return {
    ...effects,
    ...takeNotices(step, controlPlan, now),
    replan: messages && hasPlanRunOut(step, controlPlan) ? 'urgent' : null,
  };
}

/** Throws an `ApiError` when it refuses a user's request. */
export function effectsOf(cycle: Cycle, snapshot: Snapshot): Effects {
  const { messages, cameBackAt, request, recount } = cycle;
  const { hasPlan, isOnline, isPlanStale } = snapshot;
  if (request && !isOnline) throw commandErrors.installationOffline();
  const start = recount ? afterRecount(snapshot, recount) : snapshot;
  const { controlState, stays, report, reportedAt } = catchUp(start, messages);
  const metered: Effects = {
    cycle,
    snapshot,
    controlState,
    reportedAt,
    stays: [...(recount?.stays ?? []), ...stays],
    commands: [],
    urgency: null,
    notices: [],
    replan: cameBackAt || (!hasPlan && !isPlanStale) ? 'routine' : null,
  };
  return report && isOnline ? withControlStep(metered, report) : metered;
}
