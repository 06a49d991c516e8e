import { HOUR, MINUTE } from '@noonwatt/core/time';
import {
  BRUSSELS_HOME,
  startTestServer,
  type TestServer,
  type TestUser,
} from '@noonwatt/dev/harness/index';
import { fillRecord } from '@noonwatt/dev/harness/record';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { SiteEvents } from '../../src/events/site-events.ts';
import { GatewayFleet } from '../../src/gateways/gateway-fleet.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const pair = (user: TestUser, pairingCode: string, details = {}) =>
  user.api.pairSite({ body: { ...BRUSSELS_HOME, pairingCode, ...details } });
const sitesOf = (user: TestUser) => user.api.listSites({ query: {} });
const countSites = async () => (await server.sql('SELECT FROM sites')).length;
const gridSamples = async (siteId: string) =>
  (
    await server.sql('SELECT grid_w FROM samples WHERE site_id = $1', [siteId])
  ).map(row => row.grid_w);

describe('pairing', () => {
  it('takes a code in any case with spaces or dashes, and finds the zone', async () => {
    const [user, gateway] = [await server.signUp(), await server.addGateway()];
    const receipt = await gateway.send({ gridW: 700, soc: 40, batteryW: 0 });
    const typed = ` ${gateway.pairingCode.toLowerCase().replace(/^..../, '$& - ')}`;
    const site = await pair(user, typed, { lat: -34.93, lon: 138.6 });

    expect(receipt.paired).toBe(false);
    expect(site).toMatchObject({
      timezone: 'Australia/Adelaide',
      role: 'owner',
      optimisationMode: 'auto',
      hasBattery: true,
      hasCharger: false,
      gatewaySerial: gateway.serial,
    });
    expect(await gridSamples(site.id)).toEqual([]);
  });

  it('creates no site for an unknown code, a claimed one or a silent gateway', async () => {
    const user = await server.signUp();
    const { gateway: claimed } = await server.pairSite();
    const [neverHeard, silent] = [
      await server.addGateway(),
      await server.addGateway(),
    ];
    await silent.send();
    server.clock.advance(3 * MINUTE);
    const before = await countSites();

    await expect(pair(user, 'ZZZZZZZZ')).rejects.toThrow('Code unknown');
    await expect(pair(user, claimed.pairingCode)).rejects.toThrow(
      'Code already in use',
    );
    await expect(pair(user, neverHeard.pairingCode)).rejects.toThrow(
      'Gateway offline',
    );
    await expect(pair(user, silent.pairingCode)).rejects.toThrow(
      'Gateway offline',
    );
    expect(await countSites()).toBe(before);
  });

  it('gives a gateway to one of several claims at once', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
    const gateway = await server.addGateway();
    await gateway.send();
    const before = await countSites();
    const outcomes = await Promise.all(
      users.map(user =>
        pair(user, gateway.pairingCode).then(
          () => 'won',
          ({ code }) => code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(3).fill('already_claimed'),
      'won',
    ]);
    expect(await countSites()).toBe(before + 1);
  });

  it('pauses after ten unknown codes', async () => {
    const [user, gateway] = [await server.signUp(), await server.addGateway()];
    for (let digit = 0; digit < 10; digit++) {
      await expect(pair(user, `ZZZZZZZ${digit}`)).rejects.toMatchObject({
        status: 404,
      });
    }
    await expect(pair(user, gateway.pairingCode)).rejects.toMatchObject({
      status: 429,
    });
  });

  it('names a field that is out of range', async () => {
    const user = await server.signUp();
    const faults = {
      pvKwp: 1001,
      tilt: 91,
      azimuth: 360,
      name: 'n'.repeat(41),
    };
    for (const [field, value] of Object.entries(faults)) {
      await expect(pair(user, 'ZZZZZZZZ', { [field]: value })).rejects.toThrow(
        `${field}: `,
      );
    }
  });
});

describe('a gateway that had another site', () => {
  it('pairs again after a deletion, and brings nothing from before', async () => {
    const { owner, siteId, gateway } = await server.pairSite();
    await gateway.send({
      gridW: 111,
      devices: [{ id: 'sauna', powerW: 1, isOn: true }],
    });
    await owner.api.deleteSite({ siteId });
    server.clock.advance(HOUR);
    expect((await gateway.send()).paired).toBe(false);

    const buyer = await server.signUp();
    const { id } = await pair(buyer, gateway.pairingCode);
    await gateway.send({ ts: server.clock.now() - MINUTE, gridW: 222 });
    expect(await buyer.api.getLive({ siteId: id })).toMatchObject({
      gridW: null,
      devices: [],
    });

    await gateway.send({ gridW: 333 });
    expect(await gridSamples(id)).toEqual([333]);
  });

  it('gets a new code when released, and the old site keeps what it had', async () => {
    const { owner, siteId, gateway } = await server.pairSite();
    await gateway.send({ gridW: 111 });
    const { pairingCode } = await server
      .get(GatewayFleet)
      .release(gateway.serial);

    await expect(pair(owner, gateway.pairingCode)).rejects.toThrow(
      'Code unknown',
    );
    await pair(await server.signUp(), pairingCode);
    await gateway.send({ gridW: 222 });
    expect(await gridSamples(siteId)).toEqual([111]);
    expect(await sitesOf(owner)).toMatchObject([
      { online: false, gatewaySerial: null },
    ]);
  });
});

describe('the list of sites', () => {
  it('is in natural order, with grid power only for those online', async () => {
    const { owner, gateway: silent } = await server.pairSite(undefined, {
      name: 'Shop 10',
    });
    await silent.send({ gridW: 900 });
    server.clock.advance(3 * MINUTE);
    const { gateway } = await server.pairSite(owner, { name: 'shop 2' });
    await gateway.send({ gridW: -1500 });

    expect(await sitesOf(owner)).toMatchObject([
      { name: 'shop 2', online: true, gridW: -1500 },
      { name: 'Shop 10', online: false, gridW: null },
    ]);
  });
});

describe("a month's totals in the list", () => {
  it("go by each site's own zone, and are unknown without readings", async () => {
    const { owner, site } = await server.pairSite(undefined, { name: 'A' });
    await server.pairSite(owner, { name: 'B' });
    // Midnight in Brussels comes one hour into these three.
    const start = Date.parse('2026-04-30T21:00:00Z');
    await fillRecord(server, site, { start, end: start + 3 * HOUR }, () => ({
      importWh: 100,
      solarWh: 50,
      exportWh: 10,
    }));

    const sites = await owner.api.listSites({ query: { month: '2026-05-20' } });
    expect(sites.map(({ totals }) => totals)).toEqual([
      { consumptionWh: 1120, solarWh: 400, importWh: 800, exportWh: 80 },
      { consumptionWh: null, solarWh: null, importWh: null, exportWh: null },
    ]);
  });
});

describe("editing a site's details", () => {
  it('moves the zone with the location, and announces only real changes', async () => {
    const { owner, siteId } = await server.pairSite();
    const listener = vi.fn();
    server.get(SiteEvents).on('siteChanged', listener);
    const body = { name: 'Home', lat: 51.4, lon: -0.3, currency: 'gbp' };
    const site = await owner.api.updateSite({ siteId, body });
    await owner.api.updateSite({ siteId, body });

    expect(site).toMatchObject({ timezone: 'Europe/London', currency: 'GBP' });
    expect(listener.mock.calls).toEqual([
      [{ siteId, changed: ['lat', 'lon', 'currency', 'timezone'] }],
    ]);
  });
});
