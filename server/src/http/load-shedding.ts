import { routes } from '@noonwatt/core/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { KILOBYTE, MEGABYTE } from './bodies.ts';
import { serverBusy } from './errors.ts';
import { urlOf } from './handles.ts';

/** A lone message is smaller, so live reports are never shed here. */
const BACKLOG_FROM_BYTES = 24 * KILOBYTE;
const MAX_BACKLOG_BYTES_HELD = 12 * MEGABYTE;

/** For a body that is sent in chunks, and so does not state its size. */
const BYTES_A_MESSAGE = KILOBYTE;

function backlogBytes({ headers, body }: FastifyRequest): number {
  const count = Array.isArray(body) ? body.length : 0;
  const bytes = Number(headers['content-length'] ?? count * BYTES_A_MESSAGE);
  return bytes >= BACKLOG_FROM_BYTES ? bytes : 0;
}

/**
 * Bounds the memory that backlogs take when a fleet comes back at once, by
 * refusing further ones before they are read. A body counts only once it has
 * arrived, so a slow sender keeps nobody out.
 */
export function shedBacklogs(fastify: FastifyInstance): void {
  let bytesHeld = 0;
  fastify.addHook('onRoute', route => {
    if (route.url !== urlOf(routes.sendMessages)) return;
    const isShed = (request: FastifyRequest): boolean =>
      bytesHeld >= MAX_BACKLOG_BYTES_HELD && backlogBytes(request) > 0;

    route.preParsing = (request, _reply, body, done) =>
      done(isShed(request) ? serverBusy() : null, body);

    route.preValidation = (request, reply, done) => {
      if (isShed(request)) return done(serverBusy());
      const bytes = backlogBytes(request);
      if (bytes > 0 && !reply.raw.closed) {
        bytesHeld += bytes;
        reply.raw.once('close', () => (bytesHeld -= bytes));
      }
      done();
    };
  });
}
