import { parentPort, workerData } from 'node:worker_threads';
import { NestFactory } from '@nestjs/core';
import { SystemClock } from '../clock/clock.ts';
import { SiteEvents } from '../events/site-events.ts';
import { Jobs } from '../jobs/jobs.ts';
import { JsonLogger } from '../logging/json-logger.ts';
import { ServerModule } from '../server.module.ts';
import type { Settings } from '../settings/settings.ts';
import type { ThreadMessage } from './background-thread.ts';

/** Beside the pool that serves requests, which background work so cannot drain. */
const POOL_SIZE = 10;

const settings: Settings = { ...workerData, databasePoolSize: POOL_SIZE };
const services = await NestFactory.createApplicationContext(
  ServerModule.forRoot(settings, new SystemClock()),
  { logger: new JsonLogger(settings.logLevel), abortOnError: false },
);
const [jobs, events] = [services.get(Jobs), services.get(SiteEvents)];

jobs.startTimers();
parentPort?.on('message', async (message: ThreadMessage) => {
  switch (message.kind) {
    case 'emit':
      for (const { event, payload } of message.events) {
        void events.emit(event, payload);
      }
      return;
    case 'wake':
      return jobs.wake(message.job);
    case 'stop':
      await services.close();
      // In a worker, this ends only the thread.
      process.exit();
  }
});
