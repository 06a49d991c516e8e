import type { z } from 'zod';

/**
 * Who may call a route. `member` and `owner` speak of the site in its path, and
 * an owner is a member too.
 */
export type Access = 'public' | 'user' | 'member' | 'owner' | 'gateway';

/** Marks a body or reply that is a CSV file, streamed and not JSON. */
export const CSV_FILE = 'text/csv';
export type CsvFile = typeof CSV_FILE;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/v1`. Each `:name` in it stands for a UUID. */
  path: string;
  access: Access;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType | CsvFile;
  /** Without one, the route answers 204. */
  reply?: z.ZodType | CsvFile;
}

export type RouteTable = Record<string, Route>;
