import { hash } from 'node:crypto';
import { startDemoServer } from '../demo/demo-server.ts';
import { openDemo } from '../demo/open-demo.ts';
import { fingerprintOf } from '../fingerprint.ts';
import {
  administer,
  createDatabase,
  databaseUrl,
  dropDatabase,
  type TestDatabase,
} from '../harness/index.ts';
import { fromRoot } from '../project-root.ts';

/** A bright weekday afternoon, so that every run gives the same pictures. */
export const SCENE_TIME = Date.parse('2026-06-17T12:40:00Z');

const SEED_SOURCES = [
  'dev/src/demo',
  'dev/src/simulator',
  'dev/src/screenshots/demo-database.ts',
  'server/src/database/migrations',
];
const CHECKOUT = `noonwatt_scenes_${hash('sha1', fromRoot()).slice(0, 8)}`;

async function keptNames(): Promise<string[]> {
  const { rows } = await administer(client =>
    client.query<{ datname: string }>(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [CHECKOUT],
    ),
  );
  return rows.map(row => row.datname);
}

async function seed(name: string): Promise<void> {
  // It gets its name only when it is whole.
  const draft = `${CHECKOUT}_draft`;
  const server = await startDemoServer(await createDatabase(draft), SCENE_TIME);
  try {
    await openDemo(server);
    await server.runJobs();
  } finally {
    await server.stop();
  }
  await administer(client =>
    client.query(`ALTER DATABASE ${draft} RENAME TO ${name}`),
  );
}

/** A copy of this checkout's seeded database, which is kept until a seed changes. */
export async function copyDemoDatabase(reseed: boolean): Promise<TestDatabase> {
  const template = `${CHECKOUT}_${fingerprintOf(SEED_SOURCES)}`;
  const kept = await keptNames();
  if (reseed || !kept.includes(template)) {
    for (const name of kept) await dropDatabase(name);
    await seed(template);
  }

  const copy = `${CHECKOUT}_run_${process.pid}`;
  await administer(client =>
    client.query(`CREATE DATABASE ${copy} TEMPLATE ${template}`),
  );
  return { url: databaseUrl(copy), drop: () => dropDatabase(copy) };
}
