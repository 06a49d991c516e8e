import { setTimeout as sleep } from 'node:timers/promises';
import { QUARTER_HOUR, SECOND } from '@noonwatt/core/time';
import type { Demo } from '../demo/demo.ts';
import { publishPrices } from '../demo/seeds/money.ts';
import type { MailCatcher } from '../mail/mail-catcher.ts';
import { Fleet } from './fleet.ts';
import { SpareGateways } from './spare-gateways.ts';

const RESTOCK_EVERY_MS = 2 * SECOND;

export interface RunningDemo {
  fleet: Fleet;
  spares: SpareGateways;
  mail: MailCatcher;
}

/** Runs a seeded demo's gateways and price market in real time. */
export async function runInRealTime(
  demo: Demo,
  serverUrl: string,
  mail: MailCatcher,
): Promise<RunningDemo> {
  const { server, sites, replayed } = demo;
  const fleet = new Fleet(serverUrl);
  for (const site of sites) fleet.run(site.gatewayLogin, site.house);
  if (replayed) {
    const { fileName, gatewayLogin, house } = replayed;
    fleet.run(gatewayLogin, house);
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
  task: () => Promise<void>,
): Promise<never> {
  for (;;) {
    await task().catch(console.error);
    await sleep(everyMs);
  }
}
