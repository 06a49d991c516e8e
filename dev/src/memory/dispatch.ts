import {
  type Access,
  accountErrors,
  type AnyRequest,
  ApiError,
  CSV_FILE,
  type Route,
  routes,
  siteErrors,
} from '@noonwatt/core/contract';
import { prettifyError } from 'zod';
import type { AppRouteName } from './handler.ts';
import { HANDLERS } from './handlers/index.ts';
import type { MemoryState } from './memory-state.ts';

/** What crossing the network would do: nothing is shared, and undefined is lost. */
function asJson(value: unknown): unknown {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

function check(schema: Route['body'], value: unknown): unknown {
  if (!schema || schema === CSV_FILE) return undefined;
  const { data, error } = schema.safeParse(asJson(value));
  if (error) throw new ApiError(400, 'invalid_request', prettifyError(error));
  return data;
}

function authorise(
  state: MemoryState,
  access: Access,
  token: string | null,
  siteId: unknown,
): object {
  if (access === 'public') return {};
  const user = state.usersByToken.get(token ?? '');
  if (!user || !state.users.has(user)) throw accountErrors.signedOut();
  if (access === 'user') return { user, token };

  const joined = state.sitesOf(user).find(({ site }) => site.id === siteId);
  if (!joined) throw siteErrors.notFound();
  if (access === 'owner' && joined.role !== access) {
    throw siteErrors.ownersOnly();
  }
  return { user, token, ...joined };
}

/** Answers one call, once every gateway has caught up with the clock. */
export async function dispatch(
  state: MemoryState,
  token: string | null,
  name: AppRouteName,
  request: AnyRequest = {},
): Promise<unknown> {
  for (const { simulator } of state.gateways) await simulator.listen(0);

  const route: Route = routes[name];
  // The checks below are what make the call fit its handler.
  const handler = HANDLERS[name] as (call: object) => unknown;
  const answer = handler({
    ...request,
    ...authorise(state, route.access, token, request.siteId),
    query: check(route.query, request.query ?? {}),
    body: check(route.body, request.body),
    state,
    now: state.clock.now(),
  });
  return route.reply === CSV_FILE ? answer : route.reply?.parse(asJson(answer));
}
