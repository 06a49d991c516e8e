import { API_URL, BUGSNAG_API_KEY } from '@env';

export const settings = {
  apiUrl: API_URL ?? '',
  /** Bugsnag's native side reads the key itself, and starts only with one. */
  reportsCrashes: Boolean(BUGSNAG_API_KEY),
};
