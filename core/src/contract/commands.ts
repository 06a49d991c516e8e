import { z } from 'zod';
import { MINUTE, SECOND } from '../time/index.ts';
import { ApiError } from './api-error.ts';
import {
  idSchema,
  instantSchema,
  textUpTo,
  wholeNumberBetween,
} from './fields.ts';
import { deviceActionSchema, instructionSchema } from './gateway-protocol.ts';
import type { RouteTable } from './route.ts';

/** A sent command fails if it is not acknowledged within this. */
export const ACK_TIMEOUT_MS = 30 * SECOND;
export const MAX_POLL_WAIT_SECONDS = 25;

const commandOriginSchema = z.enum(['user', 'automatic']);
export type CommandOrigin = z.infer<typeof commandOriginSchema>;

/** A user is waiting for the result, and must not be surprised by it later. */
export const COMMAND_LIFETIME_MS: Record<CommandOrigin, number> = {
  user: 30 * SECOND,
  automatic: 5 * MINUTE,
};

const commandStateSchema = z.enum(['queued', 'sent', 'acked', 'failed']);

const commandFailureSchema = z.enum([
  /** The gateway never fetched it. */
  'not_delivered',
  'not_acknowledged',
  'refused',
  /** A newer command for the same target took its place. */
  'replaced',
]);
export type CommandFailure = z.infer<typeof commandFailureSchema>;

/** What a user may ask for. `auto` hands the target back to the automation. */
const commandRequestSchema = z.discriminatedUnion('target', [
  z.object({
    target: z.literal('charger'),
    payload: z.object({ action: z.enum(['start', 'stop', 'auto']) }),
  }),
  z.object({
    target: z.literal('battery'),
    payload: z.discriminatedUnion('action', [
      z.object({ action: z.enum(['auto', 'hold']) }),
      z.object({
        action: z.literal('grid_charge'),
        targetSoc: wholeNumberBetween(10, 100),
      }),
    ]),
  }),
  z.object({
    target: z.literal('device'),
    payload: z.object({ action: deviceActionSchema, deviceId: idSchema }),
  }),
]);
export type CommandRequest = z.infer<typeof commandRequestSchema>;

/**
 * Its payload is what the gateway is told: a user's request, completed and
 * bounded by the site's limits.
 */
const commandSchema = z.intersection(
  instructionSchema,
  z.object({
    id: idSchema,
    siteId: idSchema,
    origin: commandOriginSchema,
    state: commandStateSchema,
    createdAt: instantSchema,
    /** A gateway does not carry it out after this. */
    expiresAt: instantSchema,
    failure: commandFailureSchema.nullable(),
    /** The gateway's own words, when it refused. */
    reason: z.string().nullable(),
  }),
);
export type Command = z.infer<typeof commandSchema>;

export const commandErrors = {
  notFound: () =>
    new ApiError(404, 'command_not_found', 'This command does not exist.'),
  installationOffline: () =>
    new ApiError(409, 'installation_offline', 'Installation offline'),
  noSuchTarget: (target: CommandRequest['target']) =>
    new ApiError(
      409,
      'no_such_target',
      `This installation does not report such a ${target}.`,
    ),
  carNotPluggedIn: () =>
    new ApiError(409, 'car_not_plugged_in', 'Plug the car in first.'),
  batteryLevelUnknown: () =>
    new ApiError(
      409,
      'battery_level_unknown',
      'This battery does not report its level, so it cannot be charged up to one.',
    ),
  chargerFault: () =>
    new ApiError(
      409,
      'charger_fault',
      'The charger reports a fault, so it takes no commands.',
    ),
};

export const commandRoutes = {
  postCommand: {
    method: 'POST',
    path: 'sites/:siteId/commands',
    access: 'member',
    summary: 'Tell the charger, the battery or a device what to do',
    body: commandRequestSchema,
    reply: commandSchema,
  },
  getCommand: {
    method: 'GET',
    path: 'sites/:siteId/commands/:commandId',
    access: 'member',
    summary: 'How a command is getting on',
    reply: commandSchema,
  },
  fetchCommands: {
    method: 'GET',
    path: 'gateway/commands',
    access: 'gateway',
    summary: 'Take the queued commands, waiting up to `wait` seconds for one',
    query: z.object({
      wait: z.coerce
        .number<number>()
        .min(0)
        .default(0)
        .overwrite(wait => Math.min(wait, MAX_POLL_WAIT_SECONDS)),
    }),
    reply: z.array(commandSchema),
  },
  acknowledgeCommand: {
    method: 'POST',
    path: 'gateway/commands/:commandId/ack',
    access: 'gateway',
    summary: 'Say whether a command was carried out',
    body: z.object({
      ok: z.boolean(),
      reason: textUpTo(200).or(z.literal('')).nullish(),
    }),
    reply: commandSchema,
  },
} as const satisfies RouteTable;
