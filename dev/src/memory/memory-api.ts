import {
  type Backend,
  type LocalFile,
  NetworkError,
} from '@noonwatt/app/src/domain';
import {
  type AnyRequest,
  type Calls,
  type DownloadRouteName,
  type ReplyOf,
  type RequestOf,
  routes,
  type Session,
  type UploadRouteName,
} from '@noonwatt/core/contract';
import { DAY, type Instant } from '@noonwatt/core/time';
import { House } from '../simulator/house.ts';
import { detailsOf, type SiteSpec } from '../simulator/site-spec.ts';
import { HOME } from '../simulator/sites.ts';
import { dispatch } from './dispatch.ts';
import type { AppRouteName } from './handler.ts';
import { MemoryGateway } from './memory-gateway.ts';
import type { MemorySite } from './memory-site.ts';
import { MemoryState } from './memory-state.ts';

interface SiteSeed {
  name?: string;
  daysOfHistory?: number;
  /** Runs before the first message: plug the car in, or force the sun. */
  prepare?: (house: House) => void;
}

/** The API without a server, for the app's tests. Contract tests hold it to the real one. */
export class MemoryApi implements Backend {
  readonly state: MemoryState;
  readonly calls = this.callsAs(() => this.token);
  airplaneMode = false;
  private token: string | null = null;

  /** Fake timers replace `Date`, so the default looks it up each time. */
  constructor(clock = { now: (): Instant => Date.now() }) {
    this.state = new MemoryState(clock);
  }

  setToken(token: string | null): void {
    this.token = token;
  }

  /** The file is not read. */
  upload<Name extends UploadRouteName>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<ReplyOf<Name>> {
    return this.call(this.token, name, request);
  }

  async download<Name extends DownloadRouteName>(
    name: Name,
    request: RequestOf<Name>,
    fileName: string,
  ): Promise<LocalFile> {
    const text = await this.call<string>(this.token, name, request);
    const uri = `data:text/csv,${encodeURIComponent(text)}`;
    return { name: fileName, uri, sizeBytes: text.length };
  }

  /** The calls of another phone than the app's. */
  callsAs(token: () => string | null): Calls {
    // The casts restore the route table's types, which `Object` methods drop.
    const calls = (Object.keys(routes) as AppRouteName[]).map(name => [
      name,
      (request?: object) => this.call(token(), name, request),
    ]);
    return Object.fromEntries(calls) as Calls;
  }

  addUser(email: string, password?: string): Session {
    return this.state.openSession({ email, password });
  }

  /** An unclaimed gateway, which reports every 10 s by the clock. */
  addGateway(spec: SiteSpec = HOME): MemoryGateway {
    const gateway = new MemoryGateway(new House(spec), this.state.clock);
    this.state.gateways.push(gateway);
    return gateway;
  }

  async addSite(
    { user }: Session,
    spec: SiteSpec = HOME,
    { name = 'Home', daysOfHistory = 0, prepare }: SiteSeed = {},
  ): Promise<MemorySite> {
    const { simulator, pairingCode } = this.addGateway(spec);
    prepare?.(simulator.house);
    await simulator.reportNow();
    const body = { name, pairingCode, ...detailsOf(spec) };
    const site = this.state.pairSite(user, body);
    site.recordedFrom -= daysOfHistory * DAY;
    return site;
  }

  private async call<Reply>(
    token: string | null,
    name: AppRouteName,
    request?: object,
  ): Promise<Reply> {
    if (this.airplaneMode) throw new NetworkError();
    // `dispatch` checks both against the route's schemas.
    return dispatch(this.state, token, name, request as AnyRequest) as Reply;
  }
}
