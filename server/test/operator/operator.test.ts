import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import {
  BRUSSELS_HOME,
  startTestServer,
  TestGateway,
  type TestServer,
} from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { operatorCommand } from '../../src/operator/operator.command.ts';

let server: TestServer;
let folder: string;
beforeAll(async () => {
  server = await startTestServer();
  vi.stubEnv('DATABASE_URL', server.settings.databaseUrl);
  folder = await mkdtemp(join(tmpdir(), 'noonwatt-'));
});
afterAll(async () => {
  vi.unstubAllEnvs();
  await server.stop();
  await rm(folder, { recursive: true });
});

function viaNpm(...words: string[]) {
  return promisify(execFile)('npm', [
    'run',
    '--silent',
    'operator',
    '--',
    ...words,
  ]);
}

/** Runs in this process, which is far quicker to start. */
async function operator(...words: string[]) {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  await operatorCommand().parseAsync(words, { from: 'user' });
  const printed = log.mock.calls.map(([line]) => `${line}\n`).join('');
  log.mockRestore();
  return printed;
}

it('adds a gateway that can report and be paired, and releases it', async () => {
  const added = JSON.parse(
    await operator('gateways', 'add', '--json', '--labels', folder),
  );
  const { serial, pairingCode } = added;
  expect(await readFile(join(folder, `${serial}.svg`), 'utf8')).toContain(
    pairingCode.slice(4),
  );

  const gateway = new TestGateway(added, server);
  await gateway.send();
  await (
    await server.signUp()
  ).api.pairSite({ body: { ...BRUSSELS_HOME, pairingCode } });

  const label = await operator('gateways', 'release', serial);
  const [listed] = JSON.parse(await operator('gateways', 'list', '--json'));
  expect(listed).toMatchObject({ serial, state: 'unclaimed' });
  expect(label).toContain(listed.pairingCode);
  expect(label).toContain('█');
});

it('imports postcodes', async () => {
  const file = join(folder, 'BE.txt');
  await writeFile(file, 'BE\t9000\tGent\t\t\t\t\t\t\t51.05\t3.72\t\n');
  expect(await operator('postcodes', 'import', file)).toBe(
    'Imported 1 postcode for BE.\n',
  );
});

it('lists, answers and closes a ticket, whose writer the server mails', async () => {
  const { owner, siteId } = await server.pairSite();
  await owner.api.createTicket({
    siteId,
    body: { subject: 'Red light', body: 'Help\u001b[2J' },
  });
  expect(await operator('tickets', 'list')).toMatch(
    /^Ticket 1 \(open\): Red light\n.*\n {2}Help \[2J\n$/,
  );

  await operator('tickets', 'answer', '1', 'Restart it.');
  expect((await server.mail.next(owner.email)).text).toContain('Restart it.');
  await operator('tickets', 'close', '1');
  expect(await owner.api.listTickets({ siteId })).toMatchObject([
    { state: 'closed' },
  ]);
});

it('fails with one sentence', async () => {
  await expect(viaNpm('gateways', 'release', 'NW0')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/No gateway has the serial NW0\.\n$/),
  });
});
