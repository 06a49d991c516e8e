import type { Recording } from '../demo/open-demo.ts';
import { localEnvironment } from '../harness/local-settings.ts';
import { MailCatcher } from '../mail/mail-catcher.ts';
import {
  SERVER_FROM_SOURCE,
  type ServerProcess,
  startServerProcess,
} from '../server-process.ts';
import type { RunningDemo } from './real-time.ts';
import { withSeedingLock } from './seeding-lock.ts';

interface DemoOptions {
  databaseUrl: string;
  apiPort: number;
  recording?: Recording;
}

function startWatchedServer(
  { databaseUrl, apiPort }: DemoOptions,
  mail: MailCatcher,
): Promise<ServerProcess> {
  const nodeOptions = [
    '--watch',
    '--watch-preserve-output',
    `--import=${new URL('await-seeding.ts', import.meta.url).href}`,
  ];
  return startServerProcess(
    SERVER_FROM_SOURCE.toSpliced(-1, 0, ...nodeOptions),
    {
      ...localEnvironment(databaseUrl, mail.url),
      PUBLIC_URL: `http://localhost:${apiPort}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
    apiPort,
  );
}

/**
 * Seeds through a server in this process, which can call services directly. The
 * app and the gateways talk to a second one, which restarts on every edit.
 */
export async function runDemo(options: DemoOptions): Promise<RunningDemo> {
  const { databaseUrl, recording } = options;
  const mail = await MailCatcher.start();
  const { starting, demo } = await withSeedingLock(databaseUrl, async () => {
    const watched = startWatchedServer(options, mail);
    // Imported only now, so that both processes load the server side by side.
    const { startDemoServer } = await import('../demo/demo-server.ts');
    const { openDemo } = await import('../demo/open-demo.ts');
    const server = await startDemoServer(databaseUrl, Date.now());
    return { starting: watched, demo: await openDemo(server, recording) };
  });

  const { runInRealTime } = await import('./real-time.ts');
  return runInRealTime(demo, (await starting).url, mail);
}
