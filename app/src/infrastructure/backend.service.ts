import {
  type AnyRequest,
  pathOf,
  type ReplyOf,
  routes,
} from '@noonwatt/core/contract';
import { HttpClient } from '../data/http-client';
import { type Backend, callsFrom, type FileTransfer } from '../domain';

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
