import { DYNAMIC_TARIFF, FIXED_TARIFF } from '@noonwatt/dev/demo/tariffs';
import { startTestServer, type TestServer } from '@noonwatt/dev/harness/index';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { tariffErrors } from '@noonwatt/core/contract';
import { dayInterval } from '@noonwatt/core/time';
import { SiteEvents } from '../../src/events/site-events.ts';
import { pricesCommand } from '../../src/operator/prices.command.ts';
import { DayAheadPrices } from '../../src/prices/day-ahead-prices.ts';

let server: TestServer;
let folder: string;
beforeAll(async () => {
  server = await startTestServer({ now: '2026-06-15T10:20:00Z' });
  vi.stubEnv('DATABASE_URL', server.settings.databaseUrl);
  folder = await mkdtemp(join(tmpdir(), 'noonwatt-'));
});
afterAll(async () => {
  vi.unstubAllEnvs();
  await server.stop();
  await rm(folder, { recursive: true });
});

function announcementsOf(...servers: TestServer[]) {
  const heard = [];
  for (const each of servers) {
    each.get(SiteEvents).on('pricesChanged', change => heard.push(change));
  }
  return heard;
}

/** A site that pays the market's price and nothing more. */
async function siteIn(zone: string) {
  const paired = await server.pairSite();
  const { owner, siteId } = paired;
  await owner.api.addTariff({
    siteId,
    body: { ...DYNAMIC_TARIFF, zone, importFactor: 1, importSurcharge: 0 },
  });
  const quarterPrices = async () => {
    const points = await owner.api.listPricePoints({
      siteId,
      query: { from: '2026-06-15', to: '2026-06-16' },
    });
    return points.flatMap(point =>
      point.quarters.map(quarter => quarter.importPrice),
    );
  };
  return { ...paired, quarterPrices };
}

async function importFile(text: string, ...options: string[]) {
  const path = join(folder, 'prices.csv');
  await writeFile(path, text);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  try {
    await pricesCommand().parseAsync(['import', ...options, path], {
      from: 'user',
    });
    return log.mock.calls.join();
  } finally {
    log.mockRestore();
  }
}

const TWO_HOURS =
  'start_utc,eur_mwh\n2026-06-15T10:00:00Z,100\n2026-06-15T11:00:00Z,-60\n';

describe('tariffs', () => {
  it('keep one of several that are saved with the same start at once', async () => {
    const { owner, siteId } = await server.pairSite();
    const saves = await Promise.allSettled(
      [1, 2, 3].map(() => owner.api.addTariff({ siteId, body: FIXED_TARIFF })),
    );
    expect(saves.flatMap(save => save.reason ?? [])).toEqual([
      tariffErrors.startTaken(),
      tariffErrors.startTaken(),
    ]);
    expect(await owner.api.listTariffs({ siteId })).toHaveLength(1);
  });

  it('cannot be reached through another site', async () => {
    const { owner, siteId } = await server.pairSite();
    const other = await server.pairSite(owner);
    const tariff = await owner.api.addTariff({ siteId, body: FIXED_TARIFF });
    const misplaced = { siteId: other.siteId, tariffId: tariff.id };
    await expect(
      owner.api.replaceTariff({ ...misplaced, body: DYNAMIC_TARIFF }),
    ).rejects.toEqual(tariffErrors.notFound());
    await expect(owner.api.deleteTariff(misplaced)).rejects.toEqual(
      tariffErrors.notFound(),
    );
    expect(await owner.api.listTariffs({ siteId })).toEqual([tariff]);
  });

  it('announce every change, so that the site is planned again', async () => {
    const { owner, siteId } = await server.pairSite();
    const heard = announcementsOf(server);
    const { id: tariffId } = await owner.api.addTariff({
      siteId,
      body: FIXED_TARIFF,
    });
    await owner.api.replaceTariff({ siteId, tariffId, body: DYNAMIC_TARIFF });
    await owner.api.deleteTariff({ siteId, tariffId });
    expect(heard).toEqual([{ siteId }, { siteId }, { siteId }]);
  });
});

describe('imported prices', () => {
  it('reach a server that had already looked, and a later file replaces them', async () => {
    const { owner, siteId, quarterPrices } = await siteIn('NL');
    expect(await quarterPrices()).toEqual([]);

    expect(await importFile(TWO_HOURS, '--zone', 'nl')).toMatch(
      /Stored 2 prices for NL.*Mean 20.00 EUR\/MWh/s,
    );
    expect(await quarterPrices()).toEqual([
      0.1, 0.1, 0.1, 0.1, -0.06, -0.06, -0.06, -0.06,
    ]);

    await importFile(
      'start_utc,fr_eur_mwh,nl_eur_mwh\n2026-06-15T10:15:00Z,1,500\n2026-06-15T10:30:00Z,1,250\n',
      ...['--zone', 'NL', '--column', 'nl_eur_mwh'],
    );
    expect(await quarterPrices()).toEqual([
      0.1, 0.5, 0.25, 0.1, -0.06, -0.06, -0.06, -0.06,
    ]);
    expect(await owner.api.getCurrentPrice({ siteId })).toMatchObject({
      importPrice: 0.5,
    });
    expect(await owner.api.listPriceZones({ siteId })).toMatchObject([
      { zone: 'NL', currency: 'EUR' },
    ]);
  });

  it('stay as they were after a bad file, or one in another currency', async () => {
    const { quarterPrices } = await siteIn('FR');
    await importFile(TWO_HOURS, '--zone', 'FR');
    const before = await quarterPrices();
    const changed = TWO_HOURS.replace('100', '999');
    await expect(
      importFile(changed.replace('-60', 'cheap'), '--zone', 'FR'),
    ).rejects.toThrow(/line 3/i);
    await expect(
      importFile(changed.replace('eur', 'gbp'), '--zone', 'FR'),
    ).rejects.toThrow(/in GBP.*in EUR/);
    expect(await quarterPrices()).toEqual(before);
  });

  it('can come from standard input, and one of the running servers announces them', async () => {
    const other = await server.startAnother();
    // Left running, it could claim a later test's mail and still be sending it.
    onTestFinished(() => other.stop());
    const heard = announcementsOf(server, other);
    const run = promisify(execFile)(
      'npm',
      'run --silent operator -- prices import --zone AT'.split(' '),
    );
    run.child.stdin.end(TWO_HOURS);
    expect((await run).stdout).toContain('Stored 2 prices for AT');
    await vi.waitFor(
      () => expect(heard).toContainEqual({ zone: 'AT' }),
      10_000,
    );
    await server.runJobs('announce-prices');
    expect(heard.filter(change => change.zone === 'AT')).toHaveLength(1);
  });
});

it("mails the operator once, in the evening, about each zone in use that lacks tomorrow's prices", async () => {
  await siteIn('LATE');
  await siteIn('PUBLISHED');
  const leaver = await siteIn('LEFT');
  await leaver.owner.api.addTariff({
    siteId: leaver.siteId,
    body: { ...FIXED_TARIFF, validFrom: '2026-06-16' },
  });
  await server.get(DayAheadPrices).store('PUBLISHED', {
    currency: 'EUR',
    prices: [
      { ...dayInterval('2026-06-16', 'Europe/Brussels'), pricePerMwh: 80 },
    ],
  });
  const subjectsAt = async (time: string) => {
    server.clock.set(Date.parse(`2026-06-15T${time}+02:00`));
    await server.runJobs('watch-missing-prices', 'send-mail');
    return server.mail.mails
      .map(mail => mail.subject)
      .filter(subject => /LATE|PUBLISHED|LEFT/.test(subject));
  };

  expect(await subjectsAt('17:59')).toEqual([]);
  expect(await subjectsAt('18:00')).toEqual([
    'No day-ahead prices for LATE on 2026-06-16',
  ]);
  expect(await subjectsAt('23:00')).toHaveLength(1);
});
