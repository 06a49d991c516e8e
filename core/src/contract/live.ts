import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';
import { chargerReportSchema } from './gateway-protocol.ts';
import type { RouteTable } from './route.ts';

/** A figure is null before the first message, and where the site lacks the part. */
const liveSchema = z.object({
  serverTime: instantSchema,
  online: z.boolean(),
  /** When the server last heard from the gateway. */
  lastSeenAt: instantSchema.nullable(),
  /** The gateway is heard, but its clock is so wrong that messages are refused. */
  clockFault: z.boolean(),
  /** When the figures below were measured. */
  ts: instantSchema.nullable(),
  gridW: z.number().nullable(),
  solarW: z.number().nullable(),
  loadW: z.number().nullable(),
  batteryW: z.number().nullable(),
  soc: z.number().nullable(),
  charger: chargerReportSchema.nullable(),
  devices: z.array(
    z.object({
      id: idSchema,
      /** The `id` under which the gateway reports the device. */
      key: z.string(),
      powerW: z.number(),
      isOn: z.boolean(),
    }),
  ),
});
export type Live = z.infer<typeof liveSchema>;

export const liveRoutes = {
  getLive: {
    method: 'GET',
    path: 'sites/:siteId/live',
    access: 'member',
    summary: "The site's newest message, and whether it is online",
    reply: liveSchema,
  },
} as const satisfies RouteTable;
