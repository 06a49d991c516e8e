import type { RouteName } from './calls.ts';
import { routes } from './routes.ts';

/** Any route's request: the ids of its path by name, a query and a body. */
export interface AnyRequest {
  [id: string]: unknown;
  query?: object;
}

/** A request's path under `/v1`, with its query. */
export function pathOf(name: RouteName, request: AnyRequest): string {
  const encode = (value: unknown): string => encodeURIComponent(String(value));
  const path = routes[name].path.replace(/:(\w+)/g, (_, id: string) =>
    encode(request[id]),
  );
  const query = Object.entries(request.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encode(value)}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}
