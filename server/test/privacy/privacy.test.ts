import { Logger } from '@nestjs/common';
import { DAY } from '@noonwatt/core/time';
import {
  BRUSSELS_HOME,
  startTestServer,
  type TestServer,
} from '@noonwatt/dev/harness/index';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Database } from '../../src/database/database.ts';
import { SiteEraser } from '../../src/sites/site-eraser.ts';
import { furnishSite } from '../routes/furnished-site.ts';
import { dumpTables, tablesMentioning } from '../routes/tables.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('deleting an account', () => {
  // It comes first, while the database holds nobody else.
  it('leaves no row in any table, but for the stock of gateways', async () => {
    const { owner, member, siteId } = await furnishSite(server);
    const { siteId: otherSiteId } = await server.pairSite(member);
    await server.mail.stop();
    await member.api.inviteMember({
      siteId: otherSiteId,
      body: { email: owner.email },
    });
    await server.api.requestMagicLink({ body: { email: owner.email } });
    expect(await owner.api.previewAccountDeletion()).toEqual([
      { id: siteId, name: 'Home', otherMembers: [member.email] },
    ]);

    await owner.api.deleteAccount();
    await server.mail.start();
    expect(
      await tablesMentioning(server, owner.id, owner.email, siteId),
    ).toEqual([]);
    await expect(owner.api.getMe()).rejects.toMatchObject({ status: 401 });

    await member.api.deleteAccount();
    // Counts of tries name nobody, and lapse within a day.
    server.clock.advance(DAY);
    await server.runJobs();
    const filled = Object.entries(await dumpTables(server)).filter(
      ([, rows]) => rows,
    );
    expect(filled.map(([name]) => name).sort()).toEqual([
      'gateways',
      'migrations',
    ]);
  });

  it('spares a site of which it is only a member', async () => {
    const { owner, siteId } = await server.pairSite();
    const member = await server.addMember({ owner, siteId });

    expect(await member.api.previewAccountDeletion()).toEqual([]);
    await member.api.deleteAccount();
    expect(await owner.api.listMembers({ siteId })).toMatchObject([
      { userId: owner.id },
    ]);
  });

  it('takes along a site that was being paired at that moment', async () => {
    const [user, gateway] = [await server.signUp(), await server.addGateway()];
    await gateway.send();
    const body = { ...BRUSSELS_HOME, pairingCode: gateway.pairingCode };
    const blockedQueries = () =>
      server.sql(`SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`);

    // Holding the gateway's row stops the pairing just short of its commit.
    const calls = await server.get(Database).transaction(async manager => {
      await manager.query('SELECT FROM gateways FOR UPDATE');
      const pairing = user.api.pairSite({ body });
      await expect.poll(blockedQueries, { timeout: 20_000 }).toHaveLength(1);
      const deletion = user.api.deleteAccount();
      await expect.poll(blockedQueries, { timeout: 20_000 }).toHaveLength(2);
      return [pairing, deletion];
    });
    await Promise.allSettled(calls);

    expect((await gateway.send()).paired).toBe(false);
  });
});

describe('deleting a site', () => {
  it("removes it from every table, and none of a neighbour's rows", async () => {
    const [{ owner, siteId }, neighbour] = [
      await furnishSite(server),
      await furnishSite(server),
    ];
    const used = await tablesMentioning(server, neighbour.siteId);
    expect(used).toEqual(
      expect.arrayContaining([
        'samples',
        'days',
        'rules',
        'charge_sessions',
        'tickets',
      ]),
    );

    await owner.api.deleteSite({ siteId });
    expect(await tablesMentioning(server, siteId)).toEqual([]);
    expect(await tablesMentioning(server, neighbour.siteId)).toEqual(used);
  });

  it('is finished by a job if the server died halfway', async () => {
    const { owner, siteId, gateway } = await server.pairSite();
    await gateway.send();
    await server.get(SiteEraser).close([siteId]);
    expect(await owner.api.listSites({ query: {} })).toEqual([]);

    await server.runJobs('erase-closed-sites');
    expect(await tablesMentioning(server, siteId)).toEqual([]);
  });

  it('fails none of the messages that arrive meanwhile', async () => {
    const { owner, siteId, gateway } = await server.pairSite();
    const keepSending = async () => {
      while ((await gateway.send()).paired);
    };
    await Promise.all([
      keepSending(),
      keepSending(),
      owner.api.deleteSite({ siteId }),
    ]);
    expect(await tablesMentioning(server, siteId)).toEqual([]);
  });
});

describe("exporting one's data", () => {
  it('gives a table for each kind of thing, without secrets or what is private to others', async () => {
    const { owner, gateway } = await furnishSite(server);
    const text = await owner.api.exportMyData({ query: {} });
    const tables = Object.fromEntries(
      text
        .trim()
        .split('\r\n\r\n')
        .map(table => [
          /^[^,\r]+/.exec(table)![0],
          parse(table, { from_line: 2, columns: true }),
        ]),
    );

    expect(tables).toMatchObject({
      Account: [{ email: owner.email }],
      Tickets: [{ subject: "'=Red light" }],
      Site: [{ name: 'Home', timezone: 'Europe/Brussels' }],
      Tariffs: [
        { 'terms.importPrice': '0.3125', 'terms.exportPrice': '-0.01' },
      ],
      'Charging schedules': [{ ready_by: '06:45', days: '[1,2]' }],
      'Charging sessions': [{ 'Energy (kWh)': '0.321' }],
      Rules: [{ threshold_w: '1550' }],
      Corrections: [{ note: 'A spike' }],
    });
    expect(tables.Readings[0]).toMatchObject({
      start: '2026-01-31T12:00:00+01:00',
      solar_wh: '410',
    });
    expect(text).not.toMatch(
      new RegExp(`argon2|hash|Only mine|${gateway.pairingCode}`),
    );
  });

  it('fails in the usual form, not as a short file, if the data cannot be read', async () => {
    const { owner } = await server.pairSite();
    Logger.overrideLogger(false);
    await server.sql('ALTER TABLE tickets RENAME TO out_of_reach');
    await expect(owner.api.exportMyData({ query: {} })).rejects.toMatchObject({
      status: 500,
      code: 'server_error',
    });
  });
});
