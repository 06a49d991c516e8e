/** Where the browser's stand-ins keep their text in `localStorage`. */
export const SESSION_KEY = 'noonwatt.session';
export const PREFERENCES_KEY = 'noonwatt.preferences';

/** The root element has this attribute while the file cache is read or written. */
export const CACHE_BUSY_ATTRIBUTE = 'data-cache-busy';
