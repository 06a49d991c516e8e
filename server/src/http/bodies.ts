import { Readable } from 'node:stream';
import {
  ApiError,
  CSV_FILE,
  MAX_IMPORT_BYTES,
  type Route,
  routes,
} from '@noonwatt/core/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { urlOf } from './handles.ts';

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const MAX_JSON_BYTES = 64 * KILOBYTE;
const MAX_MESSAGE_BATCH_BYTES = 4 * MEGABYTE;

const UPLOAD_URLS = new Set(
  Object.values<Route>(routes)
    .filter(({ body }) => body === CSV_FILE)
    .map(urlOf),
);

export function tooLarge(maxBytes: number): ApiError {
  const limit =
    maxBytes < MEGABYTE
      ? `${maxBytes / KILOBYTE} kB`
      : `${maxBytes / MEGABYTE} MB`;
  return new ApiError(
    413,
    'too_large',
    `That is too large. Send at most ${limit} at once.`,
  );
}

/** The sender may not have stated the file's size, so it is counted too. */
async function* withinFileLimit(upload: Readable): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    for await (const chunk of upload.iterator({ destroyOnReturn: false })) {
      bytes += chunk.length;
      if (bytes > MAX_IMPORT_BYTES) throw tooLarge(MAX_IMPORT_BYTES);
      yield chunk;
    }
  } finally {
    // Most clients read a refusal only once they have sent the whole file.
    upload.resume();
  }
}

async function openUpload(
  request: FastifyRequest,
  upload: Readable,
): Promise<Readable | undefined> {
  const statedBytes = Number(request.headers['content-length']);
  if (UPLOAD_URLS.has(request.routeOptions.url ?? '')) {
    if (statedBytes > MAX_IMPORT_BYTES) throw tooLarge(MAX_IMPORT_BYTES);
    return Readable.from(withinFileLimit(upload), { objectMode: false });
  }
  if (statedBytes === 0 || request.is404) return undefined;
  throw new ApiError(415, 'not_json', 'Send the body as application/json.');
}

/** JSON is parsed within a limit. A file, of any stated type, stays a stream. */
export function readBodies(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('*', openUpload);
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    // Many clients state this type on calls that have no body.
    (request, text, done) =>
      text === '' ? done(null) : parseJson(request, text, done),
  );
  fastify.addHook('onRoute', route => {
    if (route.url === urlOf(routes.sendMessages)) {
      route.bodyLimit = MAX_MESSAGE_BATCH_BYTES;
    }
  });
}
