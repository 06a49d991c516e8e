import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { type Clock, SystemClock } from './clock/clock.ts';
import { createHttpAdapter, SECURITY_HEADERS } from './http/http-adapter.ts';
import { serveOpenApi } from './http/openapi.ts';
import { JsonLogger } from './logging/json-logger.ts';
import { ServerModule } from './server.module.ts';
import type { Settings } from './settings/settings.ts';

/** A fleet that reconnects at once would overflow Node's default of 511. */
const CONNECTION_BACKLOG = 4096;

export type Server = NestFastifyApplication;

interface ServerOptions {
  settings: Settings;
  clock?: Clock;
}

/**
 * Migrates the database and starts to listen. Periodic work waits for
 * `BackgroundThread.start` or `Jobs.runNow`. `close()` stops it all.
 */
export async function createServer({
  settings,
  clock = new SystemClock(),
}: ServerOptions): Promise<Server> {
  const server = await NestFactory.create<Server>(
    ServerModule.forRoot(settings, clock),
    createHttpAdapter(settings),
    {
      logger: new JsonLogger(settings.logLevel),
      bodyParser: false,
      abortOnError: false,
      return503OnClosing: true,
    },
  );
  server.useSecurityHeaders(SECURITY_HEADERS);
  serveOpenApi(server);
  try {
    const { host, port } = settings;
    await server.listen({ host, port, backlog: CONNECTION_BACKLOG });
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
