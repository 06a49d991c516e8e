import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { MailCatcher } from './mail-catcher.ts';

async function setUp() {
  const catcher = await MailCatcher.start();
  onTestFinished(() => catcher.stop());
  const transport = createTransport(catcher.url);
  const send = (text: string) =>
    transport.sendMail({ from: 'a@example.com', to: 'B@example.com', text });
  return { catcher, send };
}

test('hands out each mail once, with its code and link', async () => {
  const { catcher, send } = await setUp();
  await send('Open http://localhost/link#999999 or type 012345.');
  const [first, second] = await Promise.all([
    catcher.next('b@example.com'),
    catcher.next('b@example.com'),
    send('No code here'),
  ]);

  expect(first).toMatchObject({
    code: '012345',
    link: 'http://localhost/link#999999',
  });
  expect(second.code).toBeUndefined();
});

test('refuses mail while stopped and takes it again at the same address', async () => {
  const { catcher, send } = await setUp();
  await catcher.stop();
  await expect(send('lost')).rejects.toThrow();

  await catcher.start();
  await send('kept');
  expect(catcher.mails.map(mail => mail.text.trim())).toEqual(['kept']);
});
