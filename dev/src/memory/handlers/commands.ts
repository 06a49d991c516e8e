import { commandErrors, type commandRoutes } from '@noonwatt/core/contract';
import { commandsOf, postCommand } from '../control.ts';
import type { HandlersOf } from '../handler.ts';

export const commandHandlers: HandlersOf<typeof commandRoutes> = {
  postCommand: ({ site, body, now }) => postCommand(site, body, now),

  getCommand({ site, commandId, now }) {
    const command = commandsOf(site, now).get(commandId);
    if (!command) throw commandErrors.notFound();
    return command;
  },
};
