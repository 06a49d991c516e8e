import { Logger } from '@nestjs/common';
import { BackgroundThread } from './background/background-thread.ts';
import { createServer } from './create-server.ts';
import { explainFailure } from './logging/explain-failure.ts';
import { readSettings } from './settings/settings.ts';

try {
  const server = await createServer({ settings: readSettings(process.env) });
  server.get(BackgroundThread).start();
  server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  new Logger('Server').log(`Listening on ${await server.getUrl()}`);
} catch (error) {
  console.error(`Noonwatt did not start. ${explainFailure(error)}`);
  process.exit(1);
}
