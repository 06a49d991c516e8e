import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../server-process.ts';
import { checkPort, openDatabase, readRecording } from './preflight.ts';

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

async function adviceOf(check: () => Promise<unknown>) {
  const printed = vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(process, 'exit').mockImplementation(code => {
    throw new Error(`Exit ${code}`);
  });
  await expect(check()).rejects.toThrow('Exit 1');
  return printed.mock.calls.join();
}

test('a port in use names the option that picks another', async () => {
  const port = await freePort();
  const holder = createServer().listen(port, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');

  expect(await adviceOf(() => checkPort(port, '--port'))).toContain(
    `npm run dev -- --port ${port + 1}`,
  );
});

test('an absent PostgreSQL is named with its address', async () => {
  const host = `127.0.0.1:${await freePort()}`;
  vi.stubEnv('DATABASE_URL', `postgres://user:secret@${host}`);

  expect(await adviceOf(() => openDatabase('unused', false))).toBe(
    `PostgreSQL does not answer at ${host}: start it, or set DATABASE_URL to one that runs.`,
  );
});

test('a file that is no recording is refused', async () => {
  expect(await adviceOf(() => readRecording(import.meta.filename))).toMatch(
    /^preflight.test.ts cannot be replayed/,
  );
});
