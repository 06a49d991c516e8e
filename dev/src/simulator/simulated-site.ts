import { MINUTE } from '@noonwatt/core/time';
import type { GatewayCredentials } from '@noonwatt/server/gateways/gateway-fleet';
import type { TestServer, TestUser } from '../harness/index.ts';
import { httpLink } from './gateway-link.ts';
import { SimulatedGateway } from './gateway.ts';
import { House } from './house.ts';
import { type Installation, REPORT_INTERVAL_MS } from './installation.ts';
import { detailsOf, type SiteSpec } from './site-spec.ts';

/** Longer stretches pass a minute at a time, which still keeps a site online. */
const FINE_STEPS_UP_TO_MS = 5 * MINUTE;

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

/** Moves the clock in steps. At each, gateways report, jobs run and commands arrive. */
export async function passTime(
  server: TestServer,
  gateways: SimulatedGateway[],
  durationMs: number,
): Promise<void> {
  const { clock } = server;
  const end = clock.now() + durationMs;
  const stepMs = durationMs > FINE_STEPS_UP_TO_MS ? MINUTE : REPORT_INTERVAL_MS;
  const deliverCommands = async (): Promise<void> => {
    await Promise.all(gateways.map(gateway => gateway.listen(0)));
    await server.settled();
  };

  // A command that is waiting would expire within a long step.
  await deliverCommands();
  do {
    clock.set(Math.min(end, clock.now() + stepMs));
    await Promise.all(gateways.map(gateway => gateway.reportNow()));
    await server.settled();
    await server.runJobs();
    await deliverCommands();
  } while (clock.now() < end);
}
