/** Filled in from `app/.env` when the app is bundled. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const BUGSNAG_API_KEY: string | undefined;
}
