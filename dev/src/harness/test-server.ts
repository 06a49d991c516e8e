import type { Abstract, Type } from '@nestjs/common';
import type { BodyOf, Site } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import { createServer, type Server } from '@noonwatt/server/create-server';
import { Database } from '@noonwatt/server/database/database';
import { SiteEvents } from '@noonwatt/server/events/site-events';
import { GatewayFleet } from '@noonwatt/server/gateways/gateway-fleet';
import { Jobs } from '@noonwatt/server/jobs/jobs';
import {
  readSettings,
  type Settings,
} from '@noonwatt/server/settings/settings';
import { MailCatcher } from '../mail/mail-catcher.ts';
import { type ApiClient, createApiClient } from './api-client.ts';
import { createTestDatabase } from './databases.ts';
import { localEnvironment } from './local-settings.ts';
import { ManualClock } from './manual-clock.ts';
import { signUp, type TestUser } from './sign-up.ts';
import { TestGateway } from './test-gateway.ts';

/** Noon on a Monday in Brussels. */
const DEFAULT_START = '2026-06-15T10:00:00Z';

/** Lets every test worker run two servers within PostgreSQL's 100 connections. */
const DATABASE_POOL_SIZE = '10';

export const BRUSSELS_HOME = {
  name: 'Home',
  type: 'home',
  lat: 50.85,
  lon: 4.35,
  pvKwp: 5,
  tilt: 35,
  azimuth: 180,
} as const;

export interface PairedSite {
  owner: TestUser;
  site: Site;
  siteId: string;
  gateway: TestGateway;
}

interface TestServerOptions {
  /** Where the clock starts, unless a clock is given. */
  now?: Instant | string;
  clock?: ManualClock;
  /** Settings, by their variables' names. */
  env?: Record<string, string>;
}

interface Setup {
  settings: Settings;
  clock: ManualClock;
  mail: MailCatcher;
}

/** The real server in this process, on a database and mail catcher of its own. */
export async function startTestServer({
  now = DEFAULT_START,
  clock = new ManualClock(now),
  env,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const mail = await MailCatcher.start();
  const cleanUp = async (): Promise<void> => {
    await mail.stop();
    await database.drop();
  };
  try {
    const environment = {
      ...localEnvironment(database.url, mail.url),
      DATABASE_POOL_SIZE,
      ...env,
    };
    const setup = { settings: readSettings(environment), clock, mail };
    return await TestServer.start(setup, cleanUp);
  } catch (error) {
    await cleanUp();
    throw error;
  }
}

export class TestServer {
  readonly clock: ManualClock;
  readonly mail: MailCatcher;
  readonly settings: Settings;
  /** Calls as a visitor. */
  readonly api: ApiClient;
  private readonly others: TestServer[] = [];
  private stopped: Promise<void> | undefined;

  private constructor(
    readonly url: string,
    private app: Server,
    private readonly setup: Setup,
    private readonly cleanUp?: () => Promise<void>,
  ) {
    this.clock = setup.clock;
    this.mail = setup.mail;
    this.settings = { ...setup.settings, port: Number(new URL(url).port) };
    this.api = createApiClient(url);
  }

  static async start(
    setup: Setup,
    cleanUp?: () => Promise<void>,
  ): Promise<TestServer> {
    const app = await createServer(setup);
    return new TestServer(await app.getUrl(), app, setup, cleanUp);
  }

  get<Service>(service: Type<Service> | Abstract<Service>): Service {
    return this.app.get(service);
  }

  sql<Row extends object = Record<string, unknown>>(
    text: string,
    values?: unknown[],
  ): Promise<Row[]> {
    return this.get(Database).query<Row>(text, values);
  }

  /** Runs the named jobs in turn, or else all of them. */
  async runJobs(...names: string[]): Promise<void> {
    if (names.length === 0) await this.get(Jobs).runNow();
    for (const name of names) await this.get(Jobs).runNow(name);
    await this.settled();
  }

  settled(): Promise<void> {
    return this.get(SiteEvents).settled();
  }

  signUp(email?: string, password?: string): Promise<TestUser> {
    return signUp(this.url, this.mail, email, password);
  }

  /** An unclaimed gateway that has not been heard yet. */
  async addGateway(): Promise<TestGateway> {
    return new TestGateway(await this.get(GatewayFleet).add(), this);
  }

  /** A site whose gateway is online and has stored nothing. */
  async pairSite(
    user?: TestUser,
    details: Partial<BodyOf<'pairSite'>> = {},
  ): Promise<PairedSite> {
    const owner = user ?? (await this.signUp());
    const gateway = await this.addGateway();
    await gateway.send({ ts: this.clock.now() });
    const site = await owner.api.pairSite({
      body: { ...BRUSSELS_HOME, pairingCode: gateway.pairingCode, ...details },
    });
    return { owner, site, siteId: site.id, gateway };
  }

  /** A new user who has accepted an invitation to the site. */
  async addMember({
    owner,
    siteId,
  }: Pick<PairedSite, 'owner' | 'siteId'>): Promise<TestUser> {
    const member = await this.signUp();
    const body = { email: member.email };
    const { id } = await owner.api.inviteMember({ siteId, body });
    await this.mail.next(member.email);
    await member.api.acceptInvitation({ invitationId: id });
    return member;
  }

  /** Comes back at the same address, with nothing left in memory. */
  async restart(): Promise<void> {
    await this.app.close();
    this.app = await createServer({ ...this.setup, settings: this.settings });
  }

  /** A second server on the same database and clock. It stops with this one. */
  async startAnother(): Promise<TestServer> {
    const settings = { ...this.settings, port: 0 };
    const other = await TestServer.start({ ...this.setup, settings });
    this.others.push(other);
    return other;
  }

  stop(): Promise<void> {
    return (this.stopped ??= this.shutDown());
  }

  private async shutDown(): Promise<void> {
    await Promise.all(this.others.map(other => other.stop()));
    await this.app.close();
    await this.cleanUp?.();
  }
}
