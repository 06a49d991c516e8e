import type { FileCache, TokenVault } from '@noonwatt/app/src/domain';
import { CACHE_BUSY_ATTRIBUTE } from '../storage-keys.ts';

const CACHE_NAME = 'noonwatt';

export function storedText(key: string): TokenVault {
  return {
    read: async () => localStorage.getItem(key),
    write: async text => localStorage.setItem(key, text),
    clear: async () => localStorage.removeItem(key),
  };
}

let workUnderWay = 0;

/** Shows that it is busy, so that a test does not relaunch in mid-write. */
async function withCache<Result>(
  work: (cache: Cache) => Promise<Result>,
): Promise<Result> {
  const root = document.documentElement;
  root.toggleAttribute(CACHE_BUSY_ATTRIBUTE, ++workUnderWay > 0);
  try {
    return await work(await caches.open(CACHE_NAME));
  } finally {
    root.toggleAttribute(CACHE_BUSY_ATTRIBUTE, --workUnderWay > 0);
  }
}

export const fileCache: FileCache = {
  read: name =>
    withCache(async cache => (await cache.match(`/${name}`))?.text() ?? null),
  write: (name, text) =>
    withCache(cache => cache.put(`/${name}`, new Response(text))),
  async remove(name) {
    await withCache(cache => cache.delete(`/${name}`));
  },
  async clear() {
    await withCache(() => caches.delete(CACHE_NAME));
  },
};
