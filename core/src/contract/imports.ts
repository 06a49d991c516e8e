import { z } from 'zod';
import { byName, FLOWS } from '../energy/index.ts';
import { ApiError } from './api-error.ts';
import { idSchema, instantSchema, textUpTo } from './fields.ts';
import { CSV_FILE, type RouteTable } from './route.ts';

export const MAX_IMPORT_MEGABYTES = 100;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_YEARS = 20;

/** The layout to which any other file can be converted. */
export const PLAIN_LAYOUT_EXAMPLE = `start_utc,import_wh,export_wh,solar_wh
2026-01-31T11:00:00Z,12,240,410
2026-01-31T11:15:00Z,0,305,460`;

const fileSummarySchema = z.object({
  /** What the file was taken for, such as `Fluvius`. */
  layout: z.string(),
  start: instantSchema,
  end: instantSchema,
  rows: z.int(),
  /** Null for a flow of which the file says nothing. */
  totals: z.object(byName(FLOWS, () => z.number().nullable())),
});
export type FileSummary = z.infer<typeof fileSummarySchema>;

const importSchema = fileSummarySchema.extend({
  id: idSchema,
  fileName: z.string().nullable(),
  createdAt: instantSchema,
});
export type Import = z.infer<typeof importSchema>;

export const importPreviewSchema = fileSummarySchema.extend({
  /** The length of most rows. */
  stepMinutes: z.number(),
  /** The car and the devices that have a column of their own. */
  loads: z.array(z.object({ name: z.string(), wh: z.number().nullable() })),
  /** How much of the file's time the gateway measured in full, 0 to 1. */
  gatewayShare: z.number(),
  /** How much of it earlier imports cover, 0 to 1. */
  importedShare: z.number(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importErrors = {
  tooLarge: () =>
    new ApiError(
      413,
      'too_large',
      `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it by year.`,
    ),
  notFound: () =>
    new ApiError(
      404,
      'import_not_found',
      'This import does not exist, or was undone already.',
    ),
};

export const importRoutes = {
  importFile: {
    method: 'POST',
    path: 'sites/:siteId/imports',
    access: 'owner',
    summary: 'Import a CSV file of readings whole, or only preview it',
    query: z.object({
      preview: z
        .union([z.boolean(), z.stringbool()], 'Use true or false')
        .optional(),
      fileName: textUpTo(255).optional(),
    }),
    body: CSV_FILE,
    reply: z.union([importSchema, importPreviewSchema]),
  },
  listImports: {
    method: 'GET',
    path: 'sites/:siteId/imports',
    access: 'member',
    summary: "A site's imports, newest first",
    reply: z.array(importSchema),
  },
  undoImport: {
    method: 'DELETE',
    path: 'sites/:siteId/imports/:importId',
    access: 'owner',
    summary: 'Undo an import, which brings back what it displaced',
  },
} as const satisfies RouteTable;
