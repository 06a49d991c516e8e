import type { GatewayCredentials } from '@noonwatt/server/gateways/gateway-fleet';
import type { TestServer, TestUser } from '../harness/index.ts';
import { httpLink } from './gateway-link.ts';
import { SimulatedGateway } from './gateway.ts';
import { House } from './house.ts';
import type { Installation } from './installation.ts';
import { detailsOf, type SiteSpec } from './site-spec.ts';

export type GatewayLogin = Pick<GatewayCredentials, 'serial' | 'secret'>;

export interface SiteChoices {
  /** Without one, a new user. */
  owner?: TestUser;
  name?: string;
  /** Runs before the first message: plug the car in, or force the sun. */
  prepare?: (house: House) => void;
}

export interface SimulatedSite {
  owner: TestUser;
  siteId: string;
  gateway: SimulatedGateway;
  house: House;
}

export function connectGateway<Site extends Installation>(
  { url, clock }: { url: string; clock: { now(): number } },
  { serial, secret }: GatewayLogin,
  house: Site,
): SimulatedGateway<Site> {
  const link = httpLink(url, secret);
  return new SimulatedGateway({ serial, house, link, clock });
}

/** A new site whose simulated gateway has reported once. */
export async function pairSimulatedSite(
  server: TestServer,
  spec: SiteSpec,
  { owner: user, name = 'Home', prepare }: SiteChoices = {},
): Promise<SimulatedSite> {
  const paired = await server.pairSite(user, { name, ...detailsOf(spec) });
  const house = new House(spec);
  prepare?.(house);
  const gateway = connectGateway(server, paired.gateway, house);
  await gateway.reportNow();
  await server.settled();
  return { owner: paired.owner, siteId: paired.siteId, gateway, house };
}
