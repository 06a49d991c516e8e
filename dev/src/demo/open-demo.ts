import type { FileReadings } from '@noonwatt/core/energy';
import { Database } from '@noonwatt/server/database/database';
import { registerDevices } from '@noonwatt/server/devices/register-devices';
import {
  createApiClient,
  type TestServer,
  type TestUser,
} from '../harness/index.ts';
import { House } from '../simulator/house.ts';
import { FULL_SUN_W_A_KWP } from '../simulator/models/panels.ts';
import { withBatteryAsAt } from '../simulator/past.ts';
import { Replay } from '../simulator/replay.ts';
import { connectGateway } from '../simulator/simulated-site.ts';
import { FLAT } from '../simulator/sites.ts';
import { LOGINS, SITES } from './sample-data.ts';
import type { Demo, DemoSite, ReplayedSite } from './demo.ts';
import type { Login } from './panel-state.ts';
import { SEEDS } from './seeds/index.ts';
import { SiteRegister } from './site-register.ts';

export interface Recording {
  fileName: string;
  readings: FileReadings;
}

type DemoContext = Pick<Demo, 'server' | 'users'> & { register: SiteRegister };

/** Brings the server's database to the demo's state at the server's time. */
export async function openDemo(
  server: TestServer,
  recording?: Recording,
): Promise<Demo> {
  const users = await signInUsers(server);
  const register = await SiteRegister.open(server);
  const context = { server, users, register };
  const sites = await openSites(context);
  const replayed = recording && (await openReplay(context, recording));
  await server.settled();

  const newSites = sites.filter(site => site.isNew);
  const demo = { server, users, sites, newSites, replayed };
  for (const seed of SEEDS) await seed(demo);
  await register.markSeeded(replayed ? [...sites, replayed] : sites);
  return demo;
}

async function signInUsers(server: TestServer): Promise<Demo['users']> {
  // Signing up again also puts back a password that was changed.
  const signIn = ({ email, password }: Login): Promise<TestUser> =>
    server.api.signIn({ body: { email, password } }).then(
      ({ token, user }) => {
        const api = createApiClient(server.url, token);
        return { ...user, password, token, api };
      },
      () => server.signUp(email, password),
    );
  return {
    owner: await signIn(LOGINS.owner),
    member: await signIn(LOGINS.member),
    manager: await signIn(LOGINS.manager),
    newcomer: await signIn(LOGINS.newcomer),
  };
}

function openSites({
  server,
  users,
  register,
}: DemoContext): Promise<DemoSite[]> {
  return Promise.all(
    SITES.map(async part => {
      const owner = users[part.ownedBy];
      const kept = await register.findOrPair({ ...part, owner });
      const house = new House(withBatteryAsAt(part.spec, server.clock.now()));
      house.charger?.plugIn();
      const gateway = connectGateway(server, kept.gatewayLogin, house);
      await gateway.reportNow();
      return { ...part, ...kept, house, gateway };
    }),
  );
}

async function openReplay(
  { server, users, register }: DemoContext,
  { fileName, readings }: Recording,
): Promise<ReplayedSite> {
  const now = server.clock.now();
  const house = new Replay(readings, now);
  const kept = await register.findOrPair({
    key: `${fileName}, ${house.shiftDays} days later`,
    name: `Replay of ${fileName}`.slice(0, 40),
    spec: { ...FLAT, pvKwp: Math.round(house.peakSolarW / FULL_SUN_W_A_KWP) },
    owner: users.owner,
  });
  // Named beforehand, a device is the same one in the file and at the gateway.
  const devices = readings.devices.map(({ name, kind }) => ({
    key: name,
    name,
    kind,
  }));
  await server
    .get(Database)
    .transaction(manager =>
      registerDevices(manager, kept.siteId, devices, now),
    );
  const past = house.rowsEndingIn({ start: kept.lastSeenAt ?? 0, end: now });
  return { ...kept, fileName, house, past };
}
