import { enrolFleet } from '@noonwatt/dev/bench/fleet/enrol';
import { FaultDrill } from '@noonwatt/dev/bench/fleet/fault-drill';
import { localEnvironment, startTestServer } from '@noonwatt/dev/harness/index';
import {
  SERVER_FROM_SOURCE,
  startServerProcess,
} from '@noonwatt/dev/server-process';
import { expect, it, onTestFinished } from 'vitest';

const SITES = 10;

it(
  'loses and doubles nothing through kills, cut connections, a mail outage and backlogs',
  { timeout: 300_000 },
  async () => {
    const setup = await startTestServer({
      now: Date.now(),
      env: { LOG_LEVEL: 'silent' },
    });
    onTestFinished(() => setup.stop());
    const environment = {
      ...localEnvironment(setup.settings.databaseUrl, setup.mail.url),
      LOG_LEVEL: 'silent',
    };
    const startServer = async (port?: number) => {
      const server = await startServerProcess(
        SERVER_FROM_SOURCE,
        environment,
        port,
      );
      onTestFinished(() => server.stop());
      return server;
    };

    const counts = await new FaultDrill({
      setup,
      sites: await enrolFleet(setup, SITES),
      servers: await Promise.all([startServer(), startServer()]),
      startServer,
      reportEveryMs: 50,
    }).run();

    expect(counts.commands).toBeGreaterThan(0);
    expect(counts).toMatchObject({
      stored: counts.acknowledged,
      sitesWithWrongEnergy: 0,
      otherRefusals: 0,
      repeatedCommands: 0,
      notifications: SITES,
      sitesNotified: SITES,
      mails: SITES,
    });
  },
);
