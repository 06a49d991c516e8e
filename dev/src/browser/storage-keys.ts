/** Where the browser's stand-ins keep their text in `localStorage`. */
export const SESSION_KEY = 'noonwatt.session';
export const PREFERENCES_KEY = 'noonwatt.preferences';
