import { randomUUID } from 'node:crypto';
import {
  createDatabase,
  cutConnections,
  dropDatabase,
  refuseConnections,
  requestRoute,
  startTestServer,
  type TestServer,
} from '@noonwatt/dev/harness/index';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  dataSourceOptions,
  openDataSource,
} from '../../src/database/data-source.ts';
import { MIGRATIONS } from '../../src/database/migrations/index.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.stop());

describe('the schema', () => {
  it('is migrated once by processes that start together, and can be taken down', async () => {
    const name = `noonwatt_test_${randomUUID().slice(0, 8)}`;
    const options = dataSourceOptions({
      databaseUrl: await createDatabase(name),
      databasePoolSize: 2,
    });
    try {
      const [first, second] = await Promise.all([
        openDataSource(options),
        openDataSource(options),
      ]);
      expect(await first.query('SELECT FROM migrations')).toHaveLength(
        MIGRATIONS.length,
      );

      for (let left = MIGRATIONS.length; left > 0; left--)
        await first.undoLastMigration();
      expect(
        await first.query(
          "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
        ),
      ).toEqual([{ tablename: 'migrations' }]);
      await Promise.all([first.destroy(), second.destroy()]);
    } finally {
      await dropDatabase(name);
    }
  });

  it("has every entity's columns, of their type and as nullable", async () => {
    const { entityMetadatas, driver } = server.get(DataSource);
    const rows = await server.sql<{ described: string }>(`
      SELECT concat_ws(' ', attrelid::regclass, attname, atttypid::regtype, (NOT attnotnull)::text) AS described
      FROM pg_attribute`);
    const existing = new Set(rows.map(({ described }) => described));
    const declared = entityMetadatas.flatMap(({ tableName, columns }) =>
      columns.map(column =>
        [
          tableName,
          column.databaseName,
          driver.normalizeType(column) + (column.isArray ? '[]' : ''),
          column.isNullable,
        ].join(' '),
      ),
    );
    expect(declared.filter(column => !existing.has(column))).toEqual([]);
  });
});

describe('while the database is away', () => {
  it('calls get a 503, and afterwards all works again unaided', async () => {
    const { owner, siteId, gateway } = await server.pairSite();
    const { databaseUrl } = server.settings;
    await refuseConnections(databaseUrl, true);
    await cutConnections(databaseUrl);

    const health = await fetch(`${server.url}/health`);
    expect([health.status, health.headers.get('retry-after')]).toEqual([
      503,
      '5',
    ]);
    await expect(gateway.send()).rejects.toMatchObject({ status: 503 });
    await expect(owner.api.getLive({ siteId })).rejects.toMatchObject({
      status: 503,
    });

    await refuseConnections(databaseUrl, false);
    expect(await (await fetch(`${server.url}/health`)).json()).toEqual({
      status: 'ready',
    });
    await gateway.send({ gridW: 42 });
    expect((await owner.api.getLive({ siteId })).gridW).toBe(42);
    // No timer runs here, so mail goes out only if the server listens again.
    await server.signUp();
  });
});

describe('the API', () => {
  it('describes itself', async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    const { requestBody, responses, security } = paths['/v1/sites'].post;

    expect(
      requestBody.content['application/json'].schema.properties.tilt,
    ).toMatchObject({ minimum: 0, maximum: 90 });
    expect(Object.keys(responses)).toEqual(['201', 'default']);
    expect(security).toEqual([{ bearer: [] }]);
    expect((await fetch(`${server.url}/docs`)).status).toBe(200);
  });

  it.each(['/v1/nothing', '/v1/sites/%zz', `/v1/sites/${'a'.repeat(500)}`])(
    'refuses an unknown or unreadable path in its usual form',
    async path => {
      const reply = await fetch(server.url + path);
      expect([reply.status, await reply.json()]).toEqual([
        404,
        { code: 'not_found', message: expect.any(String) },
      ]);
    },
  );

  it('takes a call without a body that states a JSON type', async () => {
    const { token } = await server.signUp();
    const reply = await fetch(`${server.url}/v1/auth/sign-out`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
    });
    expect(reply.status).toBe(204);
  });
});

describe('a runaway is told to wait, and holds up nobody else', () => {
  const repeat = async (times: number, call: () => Promise<Response>) => {
    const statuses = new Set<number>();
    for (let count = 0; count < times; count++) {
      const reply = await call();
      await reply.text();
      statuses.add(reply.status);
    }
    return [...statuses];
  };
  const refusalOf = ({ status, headers }: Response) => [
    status,
    headers.get('retry-after'),
  ];

  it('when a user has asked for a thousand exports', async () => {
    const { owner, siteId } = await server.pairSite();
    const member = await server.addMember({ owner, siteId });
    // A call costs the same when it is then refused, which is quicker.
    const call = ({ token }) =>
      requestRoute(server.url, 'exportComparison', { siteId }, token);

    expect(await repeat(999, () => call(owner))).toEqual([400]);
    expect(refusalOf(await call(owner))).toEqual([429, '1']);
    expect((await call(member)).status).toBe(400);
    server.clock.advance(1000);
    expect((await call(owner)).status).toBe(400);
  });

  it('when a gateway has sent half a million messages', async () => {
    const gateway = await server.addGateway();
    const body = Array(500).fill(gateway.message());
    const send = () =>
      requestRoute(server.url, 'sendMessages', { body }, gateway.secret);

    expect(await repeat(1000, send)).toEqual([200]);
    expect(refusalOf(await send())).toEqual([429, '250']);
    expect((await (await server.addGateway()).send()).accepted).toBe(1);
    server.clock.advance(1000);
    expect((await gateway.send()).accepted).toBe(1);
  });
});
