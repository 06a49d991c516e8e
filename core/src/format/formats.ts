import type { TimeZone } from '../time/index.ts';
import {
  type FigureFormats,
  figureFormats,
  type FigureSettings,
} from './figures.ts';
import { type TimeFormats, timeFormats } from './times.ts';

export interface FormatSettings extends FigureSettings {
  timezone: TimeZone;
}

/** Figures in the user's locale, times in the site's zone, words in English. */
export type Formats = FigureFormats & TimeFormats;

/** A site has the settings that have no default: `createFormats(site)`. */
export function createFormats({
  timezone,
  currency,
  locale = 'en-GB',
  powerUnit = 'auto',
}: Partial<FormatSettings> &
  Pick<FormatSettings, 'timezone' | 'currency'>): Formats {
  return {
    ...figureFormats({ locale, currency, powerUnit }),
    ...timeFormats(timezone),
  };
}
