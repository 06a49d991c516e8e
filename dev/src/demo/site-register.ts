import { GatewayFleet } from '@noonwatt/server/gateways/gateway-fleet';
import type { TestServer, TestUser } from '../harness/index.ts';
import type { GatewayLogin } from '../simulator/simulated-site.ts';
import { detailsOf, type SiteSpec } from '../simulator/site-spec.ts';
import type { RegisteredSite } from './demo.ts';

interface WantedSite {
  key: string;
  name: string;
  spec: SiteSpec;
  owner: TestUser;
}

/**
 * Remembers the demo's gateways from one start to the next. The server keeps only
 * a hash of their secrets, so these go in a schema of the demo's own.
 */
export class SiteRegister {
  private constructor(private readonly server: TestServer) {}

  static async open(server: TestServer): Promise<SiteRegister> {
    await server.sql('CREATE SCHEMA IF NOT EXISTS demo');
    await server.sql(`
      CREATE TABLE IF NOT EXISTS demo.gateways (
        key text PRIMARY KEY,
        serial text NOT NULL,
        secret text NOT NULL,
        seeded boolean NOT NULL DEFAULT false
      )`);
    return new SiteRegister(server);
  }

  /** Pairs the site anew if it was deleted, or its seeding was cut short. */
  async findOrPair(wanted: WantedSite): Promise<RegisteredSite> {
    const { key, owner } = wanted;
    const [kept] = await this.server.sql<GatewayLogin & { seeded: boolean }>(
      'SELECT serial, secret, seeded FROM demo.gateways WHERE key = $1',
      [key],
    );
    const fleet = await this.server.get(GatewayFleet).list();
    const { siteId, lastSeenAt } =
      fleet.find(({ serial }) => serial === kept?.serial) ?? {};

    if (kept?.seeded && siteId && lastSeenAt) {
      const since = { isNew: false, lastSeenAt: Date.parse(lastSeenAt) };
      return { siteId, owner, gatewayLogin: kept, ...since };
    }
    if (siteId) await owner.api.deleteSite({ siteId });
    return this.pair(wanted);
  }

  async markSeeded(sites: RegisteredSite[]): Promise<void> {
    await this.server.sql(
      'UPDATE demo.gateways SET seeded = true WHERE serial = ANY($1)',
      [sites.map(site => site.gatewayLogin.serial)],
    );
  }

  private async pair({
    key,
    name,
    spec,
    owner,
  }: WantedSite): Promise<RegisteredSite> {
    const details = { name, ...detailsOf(spec) };
    const { siteId, gateway } = await this.server.pairSite(owner, details);
    await this.server.sql(
      `INSERT INTO demo.gateways VALUES ($1, $2, $3)
       ON CONFLICT (key) DO UPDATE SET serial = $2, secret = $3, seeded = false`,
      [key, gateway.serial, gateway.secret],
    );
    const since = { isNew: true, lastSeenAt: null };
    return { siteId, owner, gatewayLogin: gateway, ...since };
  }
}
