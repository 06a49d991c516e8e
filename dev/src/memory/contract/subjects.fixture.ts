import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, test } from 'vitest';
import {
  type ApiClient,
  createApiClient,
  ManualClock,
  nextCode,
  startTestServer,
  type TestServer,
} from '../../harness/index.ts';
import type { SimulatedGateway } from '../../simulator/gateway.ts';
import type { House } from '../../simulator/house.ts';
import { pairSimulatedSite, passTime } from '../../simulator/simulated-site.ts';
import type { SiteSpec } from '../../simulator/site-spec.ts';
import { HOME } from '../../simulator/sites.ts';
import { MemoryApi } from '../memory-api.ts';

/** What a contract test may know of the API that it is run against. */
export interface Subject {
  clock: ManualClock;
  apiFor(token?: string): ApiClient;
  mailedCode(email: string): Promise<string>;
  signUp(): Promise<{ api: ApiClient; email: string }>;
  /** The pairing code of an unclaimed gateway. */
  addGateway(options: { isOnline: boolean }): Promise<string>;
  /** A site that has reported once, and its new owner's calls. */
  addSite(
    spec?: SiteSpec,
    prepare?: (house: House) => void,
  ): Promise<{ api: ApiClient; siteId: string; gateway: SimulatedGateway }>;
  /** With 0, waiting commands are still delivered. */
  pass(durationMs: number): Promise<void>;
}

function realSubject(server: TestServer): Subject {
  const gateways: SimulatedGateway[] = [];
  return {
    clock: server.clock,
    apiFor: token => createApiClient(server.url, token),
    mailedCode: email => nextCode(server.mail, email),
    signUp: () => server.signUp(),
    async addGateway({ isOnline }) {
      const gateway = await server.addGateway();
      if (isOnline) await gateway.send();
      return gateway.pairingCode;
    },
    async addSite(spec = HOME, prepare) {
      const site = await pairSimulatedSite(server, spec, { prepare });
      gateways.push(site.gateway);
      return { ...site, api: site.owner.api };
    },
    pass: durationMs => passTime(server, gateways, durationMs),
  };
}

function memorySubject(clock: ManualClock): Subject {
  const memory = new MemoryApi(clock);
  const apiFor = (token?: string) =>
    memory.callsAs(() => token ?? null) as ApiClient;
  const addUser = () => memory.addUser(`${randomUUID()}@example.com`);
  return {
    clock,
    apiFor,
    mailedCode: async email => memory.state.mailedCodes.get(email)!,
    async signUp() {
      const { token, user } = addUser();
      return { api: apiFor(token), email: user.email };
    },
    async addGateway({ isOnline }) {
      const gateway = memory.addGateway();
      gateway.simulator.linkUp = isOnline;
      return gateway.pairingCode;
    },
    async addSite(spec, prepare) {
      const owner = addUser();
      const { id, gateway } = await memory.addSite(owner, spec, { prepare });
      const api = apiFor(owner.token);
      return { api, siteId: id, gateway: gateway.simulator };
    },
    async pass(durationMs) {
      const { gateways } = memory.state;
      for (const { simulator } of gateways) await simulator.listen(0);
      clock.advance(durationMs);
      for (const { simulator } of gateways) await simulator.step();
    },
  };
}

/** Call it once a file. Each test that it then declares runs against both APIs. */
export function contractTests() {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server?.stop());

  return (name: string, check: (subject: Subject) => Promise<void>) => {
    test(`${name}, in memory`, () =>
      check(memorySubject(new ManualClock(server.clock.now()))));
    test(`${name}, on the server`, () => check(realSubject(server)));
  };
}
