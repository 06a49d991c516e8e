import { hash, randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import {
  dataSourceOptions,
  openDataSource,
} from '@noonwatt/server/database/data-source';
import { MIGRATIONS } from '@noonwatt/server/database/migrations/index';
import { Client, escapeIdentifier } from 'pg';

/** A database on the PostgreSQL of `DATABASE_URL`, or else on the local one. */
export function databaseUrl(name: string): string {
  const { DATABASE_URL, PGUSER, PGPORT = 5432 } = process.env;
  const user = encodeURIComponent(PGUSER || userInfo().username);
  const url = new URL(DATABASE_URL || `postgres://${user}@127.0.0.1:${PGPORT}`);
  url.pathname = name;
  return url.href;
}

/** Works on a connection of its own, outside every database of ours. */
export async function administer<Result>(
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(databaseUrl('postgres'));
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

async function exists(client: Client, name: string): Promise<boolean> {
  const found = await client.query(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  return found.rowCount === 1;
}

/** Creates an empty database unless it is there, and gives its address. */
export function createDatabase(name: string): Promise<string> {
  return administer(async client => {
    if (!(await exists(client, name))) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
    return databaseUrl(name);
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(client =>
    client.query(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
    ),
  );
}

const nameIn = (url: string): string => new URL(url).pathname.slice(1);

/** Ends every connection to a database, as a restart of PostgreSQL would. */
export async function cutConnections(url: string): Promise<void> {
  await administer(client =>
    client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [nameIn(url)],
    ),
  );
}

export async function refuseConnections(
  url: string,
  refuse: boolean,
): Promise<void> {
  const name = escapeIdentifier(nameIn(url));
  await administer(client =>
    client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${!refuse}`),
  );
}

/** Migrates once for each version of the migrations, since copying is quicker. */
async function migratedTemplate(client: Client): Promise<string> {
  const name = `noonwatt_template_${hash('sha1', MIGRATIONS.join()).slice(0, 12)}`;
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
  if (!(await exists(client, name))) {
    // It gets its name only when it is whole.
    const draft = `${name}_draft`;
    const options = dataSourceOptions({
      databaseUrl: await createDatabase(draft),
      databasePoolSize: 1,
    });
    await (await openDataSource(options)).destroy();
    await client.query(`ALTER DATABASE ${draft} RENAME TO ${name}`);
  }
  await client.query('SELECT pg_advisory_unlock_all()');
  return name;
}

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** A migrated, empty database with a name of its own. */
export function createTestDatabase(): Promise<TestDatabase> {
  const name = `noonwatt_test_${randomBytes(6).toString('hex')}`;
  return administer(async client => {
    const template = await migratedTemplate(client);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${template}`);
    return { url: databaseUrl(name), drop: () => dropDatabase(name) };
  });
}
