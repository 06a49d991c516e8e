import { randomUUID } from 'node:crypto';
import {
  type BodyOf,
  gatewayErrors,
  type Member,
  type Session,
  type SiteNotification,
  type User,
} from '@noonwatt/core/contract';
import { type Instant, toIso } from '@noonwatt/core/time';
import type { MemoryGateway } from './memory-gateway.ts';
import { MemorySite } from './memory-site.ts';

/** The collections that features share. Each keeps its own in a `keptFor`. */
export class MemoryState {
  readonly users = new Set<User>();
  readonly passwords = new Map<User, string>();
  readonly usersByToken = new Map<string, User>();
  /** The newest code that would have been mailed to each address. */
  readonly mailedCodes = new Map<string, string>();
  readonly gateways: MemoryGateway[] = [];
  readonly sites = new Map<string, MemorySite>();
  /** What a test puts here is under every user's bell. */
  readonly notifications: SiteNotification[] = [];
  members: Member[] = [];
  /** While set, every claim of a gateway fails in this way. */
  rejectClaims?: 'codeUnknown' | 'alreadyClaimed' | 'gatewayOffline';

  constructor(readonly clock: { now(): Instant }) {}

  findUser(email: string): User | undefined {
    return [...this.users].find(user => user.email === email);
  }

  /** Signs an address in, with a new account if it has none. */
  openSession({
    email,
    locale = 'en-GB',
    password,
  }: BodyOf<'requestMagicLink'> & { password?: string }): Session {
    const user = this.findUser(email) ?? {
      id: randomUUID(),
      email,
      locale,
      hasPassword: false,
      createdAt: toIso(this.clock.now()),
    };
    this.users.add(user);
    if (password) this.setPassword(user, password);
    const token = randomUUID();
    this.usersByToken.set(token, user);
    return { token, user };
  }

  setPassword(user: User, password: string): void {
    user.hasPassword = true;
    this.passwords.set(user, password);
  }

  /** The sites that a user has joined, by name. */
  sitesOf({ id }: User): { site: MemorySite; role: Member['role'] }[] {
    return this.members
      .filter(({ userId }) => userId === id)
      .flatMap(({ siteId, role }) => {
        const site = this.sites.get(siteId);
        return site ? { site, role } : [];
      })
      .sort((a, b) => a.site.details.name.localeCompare(b.site.details.name));
  }

  claimGateway(pairingCode: string): MemoryGateway {
    if (this.rejectClaims) throw gatewayErrors[this.rejectClaims]();
    const gateway = this.gateways.find(
      each => each.pairingCode === pairingCode,
    );
    if (!gateway) throw gatewayErrors.codeUnknown();
    if ([...this.sites.values()].some(site => site.gateway === gateway)) {
      throw gatewayErrors.alreadyClaimed();
    }
    if (!gateway.online) throw gatewayErrors.gatewayOffline();
    return gateway;
  }

  pairSite({ id: userId, email }: User, body: BodyOf<'pairSite'>): MemorySite {
    const gateway = this.claimGateway(body.pairingCode);
    const site = new MemorySite(body, gateway, this.clock);
    this.sites.set(site.id, site);
    this.members.push({
      id: randomUUID(),
      siteId: site.id,
      userId,
      email,
      role: 'owner',
      status: 'active',
    });
    return site;
  }

  removeMembers(goes: (member: Member) => boolean): void {
    this.members = this.members.filter(member => !goes(member));
  }

  deleteSite(siteId: string): void {
    this.sites.delete(siteId);
    this.removeMembers(member => member.siteId === siteId);
  }
}

/** A feature's own data for each site or user, which goes when that does. */
export function keptFor<Owner extends object, Data>(
  create: (owner: Owner) => Data,
): (owner: Owner) => Data {
  const kept = new WeakMap<Owner, Data>();
  return owner => {
    const data = kept.get(owner) ?? create(owner);
    kept.set(owner, data);
    return data;
  };
}
