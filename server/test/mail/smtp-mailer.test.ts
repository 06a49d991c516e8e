import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { SmtpMailer } from '../../src/mail/smtp-mailer.ts';

async function deliverToServerThatSays(responseCode: number, text: string) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, refuse) =>
      refuse(Object.assign(new Error(text), { responseCode })),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailer = new SmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    publicUrl: 'https://energy.example.com',
    mailFrom: 'hello@example.com',
  });
  onTestFinished(() => {
    mailer.onApplicationShutdown();
    smtp.close();
  });
  return mailer.deliver(
    { to: 'owner@example.com', subject: 'Hi', text: 'Hi' },
    '1',
  );
}

it('gives up on an address that does not exist', async () => {
  expect(await deliverToServerThatSays(550, '5.1.1 No such user')).toBe(
    'rejected',
  );
});

it.each([
  [451, '4.7.1 Greylisted'],
  [554, '5.7.1 Relay access denied'],
])('leaves a mail to be tried again after %i %s', async (code, text) => {
  await expect(deliverToServerThatSays(code, text)).rejects.toThrow(text);
});
