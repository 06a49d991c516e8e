import { setTimeout as sleep } from 'node:timers/promises';
import { QUARTER_HOUR, SECOND } from '@noonwatt/core/time';
import { startDemoServer } from '../demo/demo-server.ts';
import { openDemo, type Recording } from '../demo/open-demo.ts';
import { publishPrices } from '../demo/seeds/money.ts';
import { localEnvironment } from '../harness/index.ts';
import type { MailCatcher } from '../mail/mail-catcher.ts';
import { SERVER_FROM_SOURCE, startServerProcess } from '../server-process.ts';
import { Fleet } from './fleet.ts';
import { SpareGateways } from './spare-gateways.ts';

const RESTOCK_EVERY_MS = 2 * SECOND;

interface DemoOptions {
  databaseUrl: string;
  apiPort: number;
  recording?: Recording;
}

export interface RunningDemo {
  fleet: Fleet;
  spares: SpareGateways;
  mail: MailCatcher;
}

/**
 * Seeds through a server in this process, which can call services directly. The
 * app and the gateways talk to a second one, which restarts on every edit.
 */
export async function runDemo({
  databaseUrl,
  apiPort,
  recording,
}: DemoOptions): Promise<RunningDemo> {
  const server = await startDemoServer(databaseUrl, Date.now());
  const demo = await openDemo(server, recording);
  const { mail } = server;
  // The panel shows the developer's own mail, not the seeding's.
  mail.mails.length = 0;

  const api = await startServerProcess(
    ['--watch', '--watch-preserve-output', ...SERVER_FROM_SOURCE],
    {
      ...localEnvironment(databaseUrl, mail.url),
      PUBLIC_URL: `http://localhost:${apiPort}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
    apiPort,
  );
  const fleet = new Fleet(api.url);
  for (const site of [...demo.sites, demo.replayed]) {
    if (site) fleet.run(site.gatewayLogin, site.house);
  }
  if (demo.replayed) {
    const { fileName, house } = demo.replayed;
    console.log(`Playing ${fileName}, moved ${house.shiftDays} days forward.`);
  }

  const spares = await SpareGateways.start(server, fleet);
  void repeat(RESTOCK_EVERY_MS, () => spares.restock());
  void repeat(QUARTER_HOUR, () => {
    server.clock.set(Date.now());
    return publishPrices(demo);
  });
  return { fleet, spares, mail };
}

async function repeat(
  everyMs: number,
  chore: () => Promise<void>,
): Promise<never> {
  for (;;) {
    await chore().catch(console.error);
    await sleep(everyMs);
  }
}
