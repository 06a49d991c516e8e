import type {
  BodyOf,
  DownloadRouteName,
  GatewayRouteName,
  ParamsOf,
  QueryOf,
  ReplyOf,
  Role,
  RouteName,
  routes,
  User,
} from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import type { MemorySite } from './memory-site.ts';
import type { MemoryState } from './memory-state.ts';

export type AppRouteName = Exclude<RouteName, GatewayRouteName>;

interface CallerByAccess {
  public: unknown;
  user: { user: User; token: string };
  member: CallerByAccess['user'] & { site: MemorySite; role: Role };
  owner: CallerByAccess['member'];
}

/** A request that has passed the access check and its route's schemas. */
export type Call<Name extends AppRouteName> = ParamsOf<Name> &
  CallerByAccess[(typeof routes)[Name]['access']] & {
    query: QueryOf<Name>;
    body: BodyOf<Name>;
    state: MemoryState;
    now: Instant;
  };

/** A download answers with its text, and a route without a reply with nothing. */
type Answer<Name extends AppRouteName> = Name extends DownloadRouteName
  ? string
  : ReplyOf<Name> extends undefined
    ? unknown
    : ReplyOf<Name>;

/** One function for each route of a table that the app can call. */
export type HandlersOf<Table> = {
  [Name in keyof Table & AppRouteName]: (call: Call<Name>) => Answer<Name>;
};
