import helmet from '@fastify/helmet';
import { Logger } from '@nestjs/common';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { MINUTE } from '@noonwatt/core/time';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Settings } from '../settings/settings.ts';
import { MAX_JSON_BYTES, readBodies } from './bodies.ts';
import { notFound } from './errors.ts';
import { shedBacklogs } from './load-shedding.ts';

/** Enough for the largest import over a slow mobile link. */
const MAX_UPLOAD_TIME_MS = 15 * MINUTE;

function refuseUnreadableUrl(
  _error: unknown,
  _request: unknown,
  reply: FastifyReply,
): void {
  const { status, code, message } = notFound();
  void reply.status(status).send({ code, message });
}

function addSecurityHeaders(fastify: FastifyInstance): void {
  // They speak to browsers, and would triple the size of a gateway's replies.
  fastify.addHook('onRoute', route => {
    if (route.url.startsWith('/v1/gateway/')) route.helmet = false;
  });
  void fastify.register(helmet, {
    // The proxy in front brings HTTPS; without one, pages must still load.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
}

/** Logs a route's pattern and not the URL, which can hold a postcode. */
function logRequests(fastify: FastifyInstance): void {
  const logger = new Logger('Requests');
  fastify.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const outcome = `${reply.statusCode} in ${reply.elapsedTime.toFixed(1)} ms`;
    logger.debug(`${method} ${routeOptions.url ?? 'unknown'}: ${outcome}`);
  });
}

export function createHttpAdapter(settings: Settings): FastifyAdapter {
  const { trustedProxies, logLevel } = settings;
  const adapter = new FastifyAdapter({
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: MAX_UPLOAD_TIME_MS,
    frameworkErrors: refuseUnreadableUrl,
    skipMiddie: true,
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  addSecurityHeaders(fastify);
  readBodies(fastify);
  shedBacklogs(fastify);
  if (logLevel === 'debug') logRequests(fastify);
  return adapter;
}
