import { z } from 'zod';
import { create } from 'zustand';
import { parseStored } from './parse-stored';
import { reportError, services } from './services';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  powerUnit: z.enum(['auto', 'W', 'kW']).default('auto'),
  /** The site that opens at launch. */
  siteId: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULTS = preferencesSchema.parse({});

export const usePreferences = create<Preferences>(() => DEFAULTS);

export async function restorePreferences(): Promise<void> {
  const stored = services().preferences.read();
  usePreferences.setState(
    (await parseStored(stored, preferencesSchema)) ?? DEFAULTS,
  );
}

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  services()
    .preferences.write(JSON.stringify(usePreferences.getState()))
    .catch(reportError);
}
