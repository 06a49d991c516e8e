import { type ReplyOf, type RouteName, routes } from '@noonwatt/core/contract';
import { HttpClient } from '../data/http-client';
import { type Backend, callsFrom, type FileTransfer } from '../domain';

/** Any route's request: the ids of its path by name, a query and a body. */
interface AnyRequest {
  [id: string]: unknown;
  query?: object;
}

function pathOf(name: RouteName, request: AnyRequest): string {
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

/**
 * The API over HTTP, made from the route table. The casts say that the server
 * keeps to that table, which types its handlers too.
 */
export function createHttpBackend(
  apiUrl: string,
  transfer: FileTransfer,
): Backend {
  const client = new HttpClient(apiUrl, transfer);
  return {
    calls: callsFrom((name, request: AnyRequest = {}) =>
      client.send(routes[name].method, pathOf(name, request), request.body),
    ),
    setToken: token => {
      client.token = token;
    },
    upload: (name, request, file, onProgress) =>
      client.upload(
        pathOf(name, request as AnyRequest),
        file,
        onProgress,
      ) as Promise<ReplyOf<typeof name>>,
    download: (name, request, fileName) =>
      client.download(pathOf(name, request as AnyRequest), fileName),
  };
}
