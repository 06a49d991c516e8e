import { MINUTE } from '@noonwatt/core/time';
import { startTestServer, type TestServer } from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { Database } from '../../src/database/database.ts';
import { Outbox } from '../../src/mail/outbox.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it('repeats a mail under the same Message-ID if its delivery was not recorded', async () => {
  const mail = { to: 'owner@example.com', subject: 'Hi', text: 'Hi' };
  const [row] = await server.get(Database).transaction(async manager => {
    await server.get(Outbox).send(mail, manager);
    return manager.query('SELECT m::text AS fields FROM outgoing_mails m');
  });
  const first = await server.mail.next(mail.to);
  await server.runJobs('send-mail');

  await server.sql(
    `INSERT INTO outgoing_mails OVERRIDING SYSTEM VALUE
     SELECT ($1::outgoing_mails).*`,
    [row.fields],
  );
  await server.runJobs('send-mail');
  expect((await server.mail.next(mail.to)).messageId).toBe(first.messageId);
  expect(first.messageId).toMatch(/@energy\.example\.com>$/);
});

it('drops a sign-in code that expired while the mail server was down', async () => {
  const email = 'late@example.com';
  await server.mail.stop();
  await server.api.requestMagicLink({ body: { email } });
  await server.runJobs('send-mail');
  server.clock.advance(15 * MINUTE);
  await server.runJobs('send-mail');

  expect(await server.sql('SELECT FROM outgoing_mails')).toEqual([]);
  expect(server.mail.mails.flatMap(({ to }) => to)).not.toContain(email);
});
