import { DAY, HOUR, MINUTE, SECOND, toIso } from '@noonwatt/core/time';
import {
  createApiClient,
  startTestServer,
  type TestServer,
  type TestUser,
} from '@noonwatt/dev/harness/index';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { registerDevices } from '../../src/devices/register-devices.ts';
import { type FreshMessage, SiteEvents } from '../../src/events/site-events.ts';
import { GatewayFleet } from '../../src/gateways/gateway-fleet.ts';

let server: TestServer;
let owner: TestUser;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  owner = await server.signUp();
});
afterAll(() => server.stop());

const newSite = async () => {
  const { siteId, gateway } = await server.pairSite(owner, { pvKwp: 0 });
  return {
    siteId,
    gateway,
    live: () => owner.api.getLive({ siteId }),
    samples: () =>
      server.sql('SELECT * FROM samples WHERE site_id = $1 ORDER BY ts', [
        siteId,
      ]),
  };
};
const device = (id: string, powerW = 0) => ({ id, powerW, isOn: powerW > 0 });
const charger = { state: 'charging', powerW: 7000, sessionWh: 1200 } as const;
const pastHour = (fields = {}) =>
  Array.from({ length: 360 }, (_, step) => ({
    ts: server.clock.now() - (step + 1) * 10 * SECOND,
    gridW: 4000,
    ...fields,
  }));

describe('live state', () => {
  it('knows no figure before the first message', async () => {
    const { live } = await newSite();
    expect(await live()).toMatchObject({
      online: true,
      ts: null,
      gridW: null,
      devices: [],
    });
  });

  it('shows the newest message, and null for parts that the site lacks', async () => {
    const { gateway, live } = await newSite();
    const receipt = await gateway.send({
      gridW: -1200,
      solarW: 2000,
      devices: [device('dryer', 300)],
    });

    expect(receipt).toEqual({
      serverTime: toIso(server.clock.now()),
      paired: true,
      accepted: 1,
      refused: [],
    });
    expect(await live()).toMatchObject({
      gridW: -1200,
      solarW: 2000,
      loadW: 800,
      batteryW: null,
      charger: null,
      devices: [{ key: 'dryer', powerW: 300, isOn: true }],
    });
  });

  it('goes offline after two minutes of silence, and keeps the last figures', async () => {
    const { gateway, live } = await newSite();
    const lastSeenAt = toIso(server.clock.now());
    await gateway.send({ gridW: 500 });
    server.clock.advance(2 * MINUTE);
    expect((await live()).online).toBe(true);
    server.clock.advance(SECOND);
    expect(await live()).toMatchObject({
      online: false,
      lastSeenAt,
      gridW: 500,
    });
  });

  it('never steps back for a backlog, which is stored once however often it comes', async () => {
    const { siteId, gateway, live, samples } = await newSite();
    await gateway.send({ gridW: 123 });
    await gateway.send(pastHour());
    await server.sql('DELETE FROM changed_minutes');
    await gateway.send(pastHour());

    expect((await live()).gridW).toBe(123);
    expect(await samples()).toHaveLength(361);
    expect(
      await server.sql('SELECT FROM changed_minutes WHERE site_id = $1', [
        siteId,
      ]),
    ).toEqual([]);
  });

  it("learns a site's parts, and keeps them when a message leaves them out", async () => {
    const { siteId, gateway } = await newSite();
    await gateway.send({ solarW: 0, charger });
    expect(await owner.api.getSite({ siteId })).toMatchObject({
      hasSolar: false,
      hasBattery: false,
      hasCharger: true,
    });
    await gateway.send({ solarW: 10, batteryW: 0, soc: 50 });
    expect(await owner.api.getSite({ siteId })).toMatchObject({
      hasSolar: true,
      hasBattery: true,
      hasCharger: true,
    });
  });
});

describe('devices', () => {
  it('keep their id and slot in whatever order they are reported', async () => {
    const { gateway, live, samples } = await newSite();
    await gateway.send({ devices: [device('a', 1), device('b', 2)] });
    const [, b] = (await live()).devices;
    await gateway.send({ devices: [device('__proto__', 3), device('b', 4)] });

    expect((await live()).devices[1]!.id).toBe(b!.id);
    expect((await samples()).map(row => row.device_w)).toEqual([
      [1, 2],
      [null, 4, 3],
    ]);
  });

  it("past a site's limit are left out, and its own energy is still kept", async () => {
    const { siteId, gateway, samples } = await newSite();
    for (const round of [1, 2, 3, 4]) {
      await gateway.send({
        devices: Array.from({ length: 200 }, (_, n) => device(`${round}-${n}`)),
      });
    }
    expect(
      await server.sql('SELECT FROM devices WHERE site_id = $1', [siteId]),
    ).toHaveLength(500);
    expect(await samples()).toHaveLength(4);
  });
});

describe('refusals', () => {
  it.each([
    ['in the year 2000', () => '2000-01-01T00:00:00Z'],
    ['a year ahead', () => server.clock.now() + 365 * DAY],
  ])(
    'take a message stamped %s for a clock fault, until a good one comes',
    async (_, ts) => {
      const { gateway, live, samples } = await newSite();
      await expect(gateway.send({ ts: ts() })).rejects.toMatchObject({
        status: 400,
        code: 'clock_fault',
      });
      expect(await samples()).toEqual([]);
      expect(await live()).toMatchObject({ clockFault: true, gridW: null });

      await gateway.send();
      expect((await live()).clockFault).toBe(false);
    },
  );

  it('cost the rest of a batch nothing', async () => {
    const { gateway, samples } = await newSite();
    const now = server.clock.now();
    const { accepted, refused } = await gateway.send([
      { ts: now - 7 * DAY },
      { ts: now - 7 * DAY - 1 },
      { ts: now + 2 * MINUTE, gridW: 1e-300 },
      { ts: now + 2 * MINUTE + 1 },
      { soc: 101 },
      { serial: 'another' },
      { devices: [device('twice'), device('twice')] },
    ]);

    expect(accepted).toBe(2);
    expect(refused.map(({ index, code }) => [index, code])).toEqual([
      [1, 'clock_fault'],
      [3, 'clock_fault'],
      [4, 'invalid_message'],
      [5, 'wrong_serial'],
      [6, 'invalid_message'],
    ]);
    expect(await samples()).toHaveLength(2);
  });

  it('of a wrong secret, a malformed message or an oversized body change nothing', async () => {
    const { gateway, live, samples } = await newSite();
    server.clock.advance(HOUR);
    const impostor = createApiClient(server.url, 'not-the-secret');

    await expect(
      impostor.sendMessages({ body: gateway.message() }),
    ).rejects.toMatchObject({ status: 401, code: 'wrong_secret' });
    await expect(gateway.send({ gridW: NaN })).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('gridW'),
    });
    await expect(
      gateway.send([...pastHour(), ...pastHour()]),
    ).rejects.toMatchObject({ status: 400, code: 'invalid_batch' });
    await expect(
      gateway.send({ bootId: 'x'.repeat(5_000_000) }),
    ).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining('4 MB'),
    });
    expect(await samples()).toEqual([]);
    expect((await live()).online).toBe(false);
  });

  it('begin at once for a secret that was replaced', async () => {
    const { gateway } = await newSite();
    const { secret } = await server
      .get(GatewayFleet)
      .replaceSecret(gateway.serial);
    await expect(gateway.send()).rejects.toMatchObject({ status: 401 });
    const receipt = await createApiClient(server.url, secret).sendMessages({
      body: gateway.message(),
    });
    expect(receipt.accepted).toBe(1);
  });
});

describe('messages that arrive together', () => {
  it('are kept although the database refuses one of them', async () => {
    const sites = await Promise.all(Array.from({ length: 8 }, newSite));
    await server.sql(
      'ALTER TABLE samples ADD CONSTRAINT unlucky CHECK (grid_w <> 1313)',
    );
    const results = await Promise.allSettled(
      sites.map(({ gateway }, n) => gateway.send({ gridW: 1310 + n })),
    );
    expect(
      results.flatMap(({ status }, n) => (status === 'rejected' ? [n] : [])),
    ).toEqual([3]);
  });

  it('do not wait for a site whose devices are being imported', async () => {
    const [busy, other] = [await newSite(), await newSite()];
    await server.get(DataSource).transaction(async manager => {
      await registerDevices(manager, busy.siteId, [{ name: 'Old freezer' }], 0);
      const results = await Promise.allSettled(
        [busy, other].map(({ gateway }) =>
          gateway.send({ devices: [device('new')] }),
        ),
      );
      expect(results).toMatchObject([
        { reason: { status: 503 } },
        { value: { accepted: 1 } },
      ]);
    });
  });

  it('at two servers, for the same sites in any order, are each stored once', async () => {
    const other = await server.startAnother();
    const sites = await Promise.all(Array.from({ length: 10 }, newSite));
    const messages = pastHour({ devices: [device('a'), device('b')] }).slice(
      0,
      10,
    );
    const sendAll = (url: string, order: typeof sites) =>
      messages.flatMap(fields =>
        order.map(({ gateway }) =>
          createApiClient(url, gateway.secret).sendMessages({
            body: gateway.message(fields),
          }),
        ),
      );

    await Promise.all([
      ...sendAll(server.url, sites),
      ...sendAll(other.url, sites.toReversed()),
    ]);
    for (const { samples } of sites) expect(await samples()).toHaveLength(10);
    await other.stop();
  });
});

describe('features are told', () => {
  const watch = async () => {
    const site = await newSite();
    const fresh: FreshMessage[] = [];
    const backlogs: { from: number }[] = [];
    const isOurs = ({ siteId }: { siteId: string }) => siteId === site.siteId;
    server
      .get(SiteEvents)
      .on('messages', all => fresh.push(...all.filter(isOurs)));
    server
      .get(SiteEvents)
      .on('backlog', all => backlogs.push(...all.filter(isOurs)));
    return { ...site, fresh, backlogs };
  };

  it('of the present, and apart from it of a backlog, but not of repeats', async () => {
    const { gateway, fresh, backlogs } = await watch();
    const now = server.clock.now();
    for (const ts of [now - HOUR, now, now, now - SECOND])
      await gateway.send({ ts, charger });

    expect(fresh.map(({ message }) => message.ts)).toEqual([toIso(now)]);
    expect(backlogs.map(({ from }) => from)).toEqual([
      now - HOUR,
      now - SECOND,
    ]);
  });

  it('when a gateway is new, has restarted or is back', async () => {
    const { gateway, fresh } = await watch();
    for (const bootId of ['first', 'first', 'second', 'second'])
      await gateway.send({ bootId });
    server.clock.advance(3 * MINUTE);
    await gateway.send({ bootId: 'second' });

    expect(fresh.map(({ cameBackAt }) => Boolean(cameBackAt))).toEqual([
      true,
      false,
      true,
      false,
      true,
    ]);
  });
});
