import type { Instant } from '@noonwatt/core/time';
import { readSettings } from '@noonwatt/server/settings/settings';
import { localEnvironment, ManualClock, TestServer } from '../harness/index.ts';
import { MailCatcher } from '../mail/mail-catcher.ts';

/** A server in this process, on a database that outlives it. */
export async function startDemoServer(
  databaseUrl: string,
  now: Instant,
): Promise<TestServer> {
  const mail = await MailCatcher.start();
  const settings = readSettings(localEnvironment(databaseUrl, mail.url));
  return TestServer.start({ settings, clock: new ManualClock(now), mail }, () =>
    mail.stop(),
  );
}
