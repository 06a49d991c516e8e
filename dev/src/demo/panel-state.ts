import { z } from 'zod';
import type { CaughtMail } from '../mail/caught-mail.ts';

/** GET gives the `PanelState`; PATCH takes any of the `Switches`. */
export const PANEL_API_PATH = '/demo';

/** They act on every simulated site at once. */
export const switchesSchema = z.object({
  sky: z.enum(['weather', 'sun', 'cloud']),
  acknowledgements: z.enum(['prompt', 'slow', 'late']),
  carPluggedIn: z.boolean(),
  chargerFault: z.boolean(),
  stopSending: z.boolean(),
  airplaneMode: z.boolean(),
});
export type Switches = z.infer<typeof switchesSchema>;

export interface Login {
  role: string;
  email: string;
  password: string;
}

export interface PanelState {
  logins: Login[];
  spareGateways: { pairingCode: string; description: string }[];
  postcodes: string[];
  /** Newest first. */
  mails: CaughtMail[];
  switches: Switches;
}
