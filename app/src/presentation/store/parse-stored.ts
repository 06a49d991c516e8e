import type { z } from 'zod';

/**
 * Reads JSON that the app stored earlier. What is missing, cut short or in an
 * older version's shape counts as not there.
 */
export async function parseStored<Value>(
  reading: Promise<string | null>,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await reading) ?? ''));
  } catch {
    return undefined;
  }
}
