import { slotOf } from '@noonwatt/core/commands';
import {
  type Command,
  COMMAND_LIFETIME_MS,
  type CommandRequest,
} from '@noonwatt/core/contract';
import { SECOND } from '@noonwatt/core/time';
import { create } from 'zustand';
import { api } from './api';
import { liveStore } from './live.store';

/** Most answers come at once, so the app looks often at first. */
const FIRST_LOOK_MS = 100;
const SLOWEST_LOOK_MS = SECOND;
/** A target reports its new state some seconds after it has acknowledged. */
const FOLLOW_UPS_MS = [150, 250, 400, 700, 1000, 1500, 2000, 3000];

/** What this phone has asked for and not yet heard back on, by `targetKey`. */
export const usePendingRequests = create<
  Record<string, CommandRequest | undefined>
>(() => ({}));

export function targetKey(siteId: string, slot: string): string {
  return `${siteId} ${slot}`;
}

function wait(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

async function outcomeOf(posted: Command): Promise<Command> {
  const request = { siteId: posted.siteId, commandId: posted.id };
  const giveUpAt = Date.now() + COMMAND_LIFETIME_MS.user;
  let command = posted;
  let waitMs = FIRST_LOOK_MS;
  while (command.state === 'queued' || command.state === 'sent') {
    if (Date.now() > giveUpAt) {
      // The server has the last word. If it cannot be reached, that is the error.
      return api.getCommand(request);
    }
    await wait(waitMs);
    waitMs = Math.min(waitMs * 1.5, SLOWEST_LOOK_MS);
    command = await api.getCommand(request).catch(() => posted);
  }
  return command;
}

async function followUp(refresh: () => Promise<unknown>): Promise<void> {
  for (const waitMs of FOLLOW_UPS_MS) {
    await wait(waitMs);
    await Promise.all([refresh(), liveStore.refresh()]);
  }
}

/** Resolves once the command is acknowledged or has failed, and `refresh` has run. */
export async function sendCommand(
  siteId: string,
  request: CommandRequest,
  refresh: () => Promise<unknown>,
): Promise<Command> {
  const key = targetKey(siteId, slotOf(request));
  usePendingRequests.setState({ [key]: request });
  try {
    const command = await outcomeOf(
      await api.postCommand({ siteId, body: request }),
    );
    await refresh();
    if (command.state === 'acked') void followUp(refresh);
    return command;
  } catch (error) {
    // A refusal often means that the screen is out of date.
    void Promise.all([refresh(), liveStore.refresh()]);
    throw error;
  } finally {
    usePendingRequests.setState({ [key]: undefined });
  }
}
