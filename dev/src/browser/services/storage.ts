import type { FileCache, TokenVault } from '@noonwatt/app/src/domain';

const CACHE_NAME = 'noonwatt';

export function storedText(key: string): TokenVault {
  return {
    read: async () => localStorage.getItem(key),
    write: async text => localStorage.setItem(key, text),
    clear: async () => localStorage.removeItem(key),
  };
}

const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);

export const fileCache: FileCache = {
  async read(name) {
    const found = await (await openCache()).match(`/${name}`);
    return found ? found.text() : null;
  },
  async write(name, text) {
    await (await openCache()).put(`/${name}`, new Response(text));
  },
  async remove(name) {
    await (await openCache()).delete(`/${name}`);
  },
  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
