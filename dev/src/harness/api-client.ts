import {
  type AnyRequest,
  ApiError,
  type Calls,
  CSV_FILE,
  type DownloadRouteName,
  errorReplySchema,
  type GatewayRouteName,
  type JsonRouteName,
  pathOf,
  type ReplyOf,
  type RequestOf,
  type Route,
  type RouteName,
  routes,
  type UploadRouteName,
} from '@noonwatt/core/contract';

type FileContent = string | Uint8Array<ArrayBuffer>;

/** Every route. An upload takes its file as `body`, and a download gives text. */
export type ApiClient = Calls<JsonRouteName | GatewayRouteName> & {
  [Name in UploadRouteName]: (
    request: RequestOf<Name> & { body: FileContent },
  ) => Promise<ReplyOf<Name>>;
} & {
  [Name in DownloadRouteName]: (request: RequestOf<Name>) => Promise<string>;
};

/** One call, for when its status or headers matter. */
export function requestRoute(
  serverUrl: string,
  name: RouteName,
  request: AnyRequest,
  token?: string,
): Promise<Response> {
  const route: Route = routes[name];
  const isUpload = route.body === CSV_FILE;
  const headers = new Headers();
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (request.body !== undefined) {
    headers.set('content-type', isUpload ? CSV_FILE : 'application/json');
  }
  return fetch(`${serverUrl}/v1/${pathOf(name, request)}`, {
    method: route.method,
    headers,
    // `ApiClient` lets an upload have no other body.
    body: isUpload
      ? (request.body as FileContent)
      : JSON.stringify(request.body),
  });
}

async function readReply(route: Route, response: Response): Promise<unknown> {
  if (!response.ok) {
    const { code, message } = errorReplySchema.parse(await response.json());
    throw new ApiError(response.status, code, message);
  }
  if (!route.reply) return undefined;
  if (route.reply === CSV_FILE) return response.text();
  const reply: unknown = await response.json();
  route.reply.parse(reply);
  return reply;
}

/**
 * Calls a server over HTTP. A refusal throws its `ApiError`, and a reply that
 * breaks the contract throws too.
 */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  // The casts restore the route table's types, which `Object` methods drop.
  const calls = (Object.keys(routes) as RouteName[]).map(name => [
    name,
    async (request: AnyRequest = {}) =>
      readReply(
        routes[name],
        await requestRoute(serverUrl, name, request, token),
      ),
  ]);
  return Object.fromEntries(calls) as ApiClient;
}
