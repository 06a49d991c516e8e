import { Logger, type SecurityHeadersOptions } from '@nestjs/common';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { MINUTE } from '@noonwatt/core/time';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Settings } from '../settings/settings.ts';
import { MAX_JSON_BYTES, readBodies } from './bodies.ts';
import { notFound } from './errors.ts';
import { shedBacklogs } from './load-shedding.ts';

/** Enough for the largest import over a slow mobile link. */
const MAX_UPLOAD_TIME_MS = 15 * MINUTE;

/** Every reply to every gateway carries these, so only what matters is sent. */
export const SECURITY_HEADERS: SecurityHeadersOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
    },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

function refuseUnreadableUrl(
  _error: unknown,
  _request: unknown,
  reply: FastifyReply,
): void {
  const { status, code, message } = notFound();
  void reply.status(status).send({ code, message });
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
  readBodies(fastify);
  shedBacklogs(fastify);
  if (logLevel === 'debug') logRequests(fastify);
  return adapter;
}
