import { z } from 'zod';
import { METERED_FLOWS } from '../energy/index.ts';
import { ApiError } from './api-error.ts';
import {
  idSchema,
  instantSchema,
  rangeEdgeSchema,
  textUpTo,
} from './fields.ts';
import type { RouteTable } from './route.ts';

export const MAX_CORRECTIONS_A_SITE = 1000;
export const MAX_CORRECTION_DAYS = 366;
const MAX_CORRECTED_WH = 1e11;

/**
 * What a correction applies to. Consumption is not among them: it follows from
 * the flows. `all` takes in every flow, the car and each device.
 */
const correctionTargetSchema = z.enum(
  [...METERED_FLOWS, 'chargerWh', 'device', 'all'],
  'Choose what to correct',
);
export type CorrectionTarget = z.infer<typeof correctionTargetSchema>;

export const newCorrectionSchema = z
  .object({
    /** Both on a quarter-hour. */
    from: rangeEdgeSchema,
    to: rangeEdgeSchema,
    target: correctionTargetSchema,
    deviceId: idSchema.optional(),
    /** The stretch's whole energy, spread evenly over it. Null is unknown. */
    wh: z
      .number('Enter the energy')
      .min(0, 'Enter zero or more')
      .max(MAX_CORRECTED_WH, 'That is more than any site uses')
      .nullable(),
    note: textUpTo(200).optional(),
  })
  .refine(({ target, deviceId }) => (target === 'device') === !!deviceId, {
    path: ['deviceId'],
    error: 'Name a device when, and only when, you correct one',
  })
  .refine(({ target, wh }) => target !== 'all' || wh === null, {
    path: ['target'],
    error: 'Choose which reading gets this value',
  });
export type NewCorrection = z.infer<typeof newCorrectionSchema>;

const correctionSchema = z.object({
  id: idSchema,
  from: instantSchema,
  to: instantSchema,
  target: correctionTargetSchema,
  deviceId: idSchema.nullable(),
  deviceName: z.string().nullable(),
  wh: z.number().nullable(),
  /** What the stretch showed before; for `all`, its consumption. */
  originalWh: z.number().nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

export const correctionErrors = {
  offQuarter: () =>
    new ApiError(
      400,
      'not_on_quarter_hour',
      'A correction starts and ends on a quarter-hour, such as 14:15.',
    ),
  inFuture: () =>
    new ApiError(
      400,
      'correction_in_future',
      'Only the past can be corrected. Choose an earlier end.',
    ),
  tooLong: () =>
    new ApiError(
      400,
      'correction_too_long',
      `A correction covers at most ${MAX_CORRECTION_DAYS} days.`,
    ),
  tooMany: () =>
    new ApiError(
      409,
      'too_many_corrections',
      `A site keeps at most ${MAX_CORRECTIONS_A_SITE} corrections. Undo one first.`,
    ),
  notFound: () =>
    new ApiError(
      404,
      'correction_not_found',
      'This correction does not exist, or was undone already.',
    ),
};

export const correctionRoutes = {
  listCorrections: {
    method: 'GET',
    path: 'sites/:siteId/corrections',
    access: 'member',
    summary: "A site's corrections, newest first",
    reply: z.array(correctionSchema),
  },
  createCorrection: {
    method: 'POST',
    path: 'sites/:siteId/corrections',
    access: 'owner',
    summary: 'Give a stretch its right energy, or mark it as unknown',
    body: newCorrectionSchema,
    reply: correctionSchema,
  },
  undoCorrection: {
    method: 'DELETE',
    path: 'sites/:siteId/corrections/:correctionId',
    access: 'owner',
    summary: 'Undo a correction, which brings back what it displaced',
  },
} as const satisfies RouteTable;
