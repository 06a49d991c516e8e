import {
  type JsonRouteName,
  type ReplyOf,
  type RequestOf,
  type Route,
  routes,
} from '@noonwatt/core/contract';
import { callByName } from '../../../domain';
import { api, siteIdOf } from '../api';
import { serverNow } from '../connection.store';
import {
  abandonLoads,
  currentLoads,
  dropEntries,
  type Entry,
  putEntry,
  useReplies,
} from './replies';
import {
  type Address,
  readSavedReply,
  type SavedReply,
  saveReply,
} from './saved-replies';

interface Options<Reply> {
  /** Ask again this often, while a screen shows it and the app is in front. */
  pollMs?: number;
  /** How many different requests to remember, in memory and on file. */
  keep?: number;
  /** False for replies that are no use offline, such as previews. */
  persist?: boolean;
  onReply?: (reply: Reply) => void;
}

const DEFAULT_KEEP = 12;

const entryAt = (key: string): Entry | undefined =>
  useReplies.getState().get(key);

/**
 * The replies of one route, by request. Every feature's store is one of these,
 * and screens read it with `useRemote`. Two stores of one route share its
 * replies, so the smaller `keep` would hold for both.
 */
export class RemoteStore<Name extends JsonRouteName> {
  readonly options: Options<ReplyOf<Name>>;
  private readonly route: Name;
  private readonly held = new Set<{ request: RequestOf<Name> }>();

  constructor(route: Name, options: Options<ReplyOf<Name>> = {}) {
    this.route = route;
    this.options = options;
  }

  keyOf(request: RequestOf<Name>): string {
    return `${this.route} ${JSON.stringify(request)}`;
  }

  /**
   * Call after a save. Asks again for all that mounted screens show, and drops
   * the replies that were on their way. Never rejects.
   */
  async refresh(): Promise<void> {
    abandonLoads(({ route }) => route === this.route);
    await Promise.all([...this.held].map(({ request }) => this.load(request)));
  }

  /** Stores a reply that another call brought, such as a save's. */
  set(request: RequestOf<Name>, reply: ReplyOf<Name>): void {
    const { keep = DEFAULT_KEEP, persist = true, onReply } = this.options;
    const address = this.addressOf(request);
    const shown = entryAt(address.key)?.data;
    // An unchanged reply keeps its identity, so that charts are not redrawn.
    const isSame = JSON.stringify(shown) === JSON.stringify(reply);
    const saved = { data: isSame ? shown : reply, updatedAt: serverNow() };

    currentLoads.delete(address.key);
    putEntry({ ...address, ...saved });
    if (persist) saveReply(address, saved, keep);
    this.trimTo(keep);
    onReply?.(reply);
  }

  /** Asks the server, unless that is being done already. Never rejects. */
  load(request: RequestOf<Name>): Promise<void> {
    const address = this.addressOf(request);
    const { key } = address;
    const running = currentLoads.get(key);
    if (running) return running.done;

    const isCurrent = (): boolean => currentLoads.get(key)?.done === done;
    const done: Promise<void> = callByName(api, this.route, request).then(
      reply => {
        if (isCurrent()) this.set(request, reply);
      },
      async (error: unknown) => {
        await restored;
        if (!isCurrent()) return;
        currentLoads.delete(key);
        putEntry({ ...address, ...entryAt(key), error });
      },
    );
    currentLoads.set(key, { ...address, done });
    const restored = this.restore(address);
    return done;
  }

  /** The site's newest reply on file, whatever its request was. */
  async latestSaved(siteId: string): Promise<ReplyOf<Name> | undefined> {
    const saved = await this.readSaved(
      other => other.route === this.route && other.siteId === siteId,
    );
    // It has passed this route's schema.
    return saved?.data as ReplyOf<Name> | undefined;
  }

  /** Marks a request as shown by a mounted screen, until the result is called. */
  hold(request: RequestOf<Name>): () => void {
    const holder = { request };
    this.held.add(holder);
    return () => void this.held.delete(holder);
  }

  /** Shows the copy on file while the first reply is on its way. */
  private async restore(address: Address): Promise<void> {
    const { key } = address;
    if (entryAt(key)) return;
    const awaiting = { ...address };
    putEntry(awaiting);
    const saved = await this.readSaved(other => other.key === key);
    if (saved && entryAt(key) === awaiting) putEntry({ ...address, ...saved });
  }

  private async readSaved(
    matches: (address: Address) => boolean,
  ): Promise<SavedReply | undefined> {
    const { reply }: Route = routes[this.route];
    return typeof reply === 'object'
      ? readSavedReply(matches, reply)
      : undefined;
  }

  private trimTo(limit: number): void {
    const held = [...this.held].map(({ request }) => this.keyOf(request));
    const surplus = [...useReplies.getState().values()]
      .filter(({ route }) => route === this.route)
      .slice(0, -limit)
      .map(({ key }) => key)
      .filter(key => !held.includes(key));
    if (surplus.length > 0) dropEntries(({ key }) => surplus.includes(key));
  }

  private addressOf(request: RequestOf<Name>): Address {
    const { route } = this;
    return { route, key: this.keyOf(request), siteId: siteIdOf(request) };
  }
}
