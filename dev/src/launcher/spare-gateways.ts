import { GatewayFleet } from '@noonwatt/server/gateways/gateway-fleet';
import type { PanelState } from '../demo/panel-state.ts';
import type { TestServer } from '../harness/index.ts';
import { House } from '../simulator/house.ts';
import type { GatewayLogin } from '../simulator/simulated-site.ts';
import type { SiteSpec } from '../simulator/site-spec.ts';
import { FLAT, HOME } from '../simulator/sites.ts';
import type { Fleet } from './fleet.ts';

const KINDS: Record<string, SiteSpec | undefined> = {
  'Solar, battery, car and devices': { ...HOME, seed: 5 },
  'A meter and nothing else': { ...FLAT, seed: 6 },
  'Switched off, so it cannot pair': undefined,
};

type Spare = GatewayLogin & { kind: string };

/** One unclaimed gateway of each kind. Once paired, it runs at every later start. */
export class SpareGateways {
  offers: PanelState['spareGateways'] = [];

  private constructor(
    private readonly server: TestServer,
    private readonly fleet: Fleet,
    private readonly spares: Spare[],
  ) {
    for (const spare of spares) this.run(spare);
  }

  static async start(server: TestServer, fleet: Fleet): Promise<SpareGateways> {
    await server.sql(
      'CREATE TABLE IF NOT EXISTS demo.spares (serial text, secret text, kind text)',
    );
    const spares = await server.sql<Spare>('SELECT * FROM demo.spares');
    return new SpareGateways(server, fleet, spares);
  }

  /** Replaces those that have been claimed. */
  async restock(): Promise<void> {
    const gateways = await this.server.get(GatewayFleet).list();
    const kindOf = new Map(this.spares.map(each => [each.serial, each.kind]));
    this.offers = await Promise.all(
      Object.keys(KINDS).map(async kind => {
        const inStock = gateways.find(
          ({ serial, siteId }) => !siteId && kindOf.get(serial) === kind,
        );
        const { pairingCode } = inStock ?? (await this.add(kind));
        return { pairingCode, description: kind };
      }),
    );
  }

  private async add(kind: string): Promise<{ pairingCode: string }> {
    const spare = { ...(await this.server.get(GatewayFleet).add()), kind };
    await this.server.sql('INSERT INTO demo.spares VALUES ($1, $2, $3)', [
      spare.serial,
      spare.secret,
      kind,
    ]);
    this.spares.push(spare);
    this.run(spare);
    return spare;
  }

  private run(spare: Spare): void {
    const spec = KINDS[spare.kind];
    if (spec) this.fleet.run(spare, new House(spec));
  }
}
