import {
  type Calls,
  type JsonRouteName,
  type ReplyOf,
  type RequestOf,
  routes,
} from '@noonwatt/core/contract';

// TypeScript cannot follow a route's name through `Calls`, hence the casts.

/** One function a route, each of which hands its request to `send`. */
export function callsFrom(
  send: (
    name: JsonRouteName,
    request: RequestOf<JsonRouteName>,
  ) => Promise<unknown>,
): Calls {
  const names = Object.keys(routes) as JsonRouteName[];
  const calls = names.map(name => [name, send.bind(null, name)]);
  return Object.fromEntries(calls) as Calls;
}

export function callByName<Name extends JsonRouteName>(
  calls: Calls,
  name: Name,
  request: RequestOf<Name>,
): Promise<ReplyOf<Name>> {
  return (calls[name] as (request: unknown) => Promise<ReplyOf<Name>>)(request);
}
