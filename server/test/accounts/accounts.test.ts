import { randomUUID } from 'node:crypto';
import { parseSignInLink } from '@noonwatt/core/contract';
import { HOUR, MINUTE } from '@noonwatt/core/time';
import {
  createApiClient,
  requestRoute,
  startTestServer,
  type TestServer,
} from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { TRUST_PROXY: 'loopback' } });
});
afterAll(() => server.stop());

const newAddress = () => `${randomUUID()}@example.com`;
const signIn = (email: string, password: string) =>
  server.api.signIn({ body: { email, password } });

async function askForCode(email: string, password?: string) {
  const { challengeId } = await (password
    ? server.api.signUp({ body: { email, password } })
    : server.api.requestMagicLink({ body: { email } }));
  const { code, link } = await server.mail.next(email.trim());
  const confirm = (typed = code!) =>
    server.api.confirmCode({ body: { challengeId, code: typed } });
  return {
    link: link!,
    confirm,
    guessWrong: () => confirm(code === '000000' ? '000001' : '000000'),
    followLink: (options = {}) =>
      server.api.confirmCode({
        body: { ...parseSignInLink(link!)!, ...options },
      }),
  };
}

describe('signing up', () => {
  it('makes an account only once the address is proved', async () => {
    const email = newAddress();
    const { confirm } = await askForCode(
      ` ${email.toUpperCase()}`,
      'first password',
    );
    await expect(signIn(email, 'first password')).rejects.toMatchObject({
      status: 401,
    });

    const { user } = await confirm();
    expect(user).toMatchObject({ email, hasPassword: true });
    expect((await signIn(email, 'first password')).user).toEqual(user);
  });

  it("takes the password of the confirmed sign-up, not of a stranger's", async () => {
    const email = newAddress();
    const own = await askForCode(email, 'my own password');
    const strangers = await askForCode(email, 'a stranger chose this');
    await own.confirm();
    await strangers.followLink();

    await signIn(email, 'my own password');
    await expect(signIn(email, 'a stranger chose this')).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  });

  it('can be confirmed by the link too', async () => {
    const email = newAddress();
    await (await askForCode(email, 'my own password')).followLink();
    expect((await signIn(email, 'my own password')).user.email).toBe(email);
  });

  it('gives a stranger no way in when their link is opened on another phone', async () => {
    const email = newAddress();
    const strangers = await askForCode(email, 'a stranger chose this');
    const { user } = await strangers.followLink({ discardPassword: true });

    expect(user.hasPassword).toBe(false);
    await expect(signIn(email, 'a stranger chose this')).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  });

  it('again keeps the account, and its code sets the new password', async () => {
    const { id, email } = await server.signUp();
    await (await askForCode(email, 'second password')).confirm();
    expect((await signIn(email, 'second password')).user.id).toBe(id);
  });

  it('stores no password, token or code as it was given', async () => {
    const { id, token, password } = await server.signUp();
    const stored = JSON.stringify(
      await server.sql(
        'SELECT * FROM users JOIN access_tokens ON user_id = id WHERE id = $1',
        [id],
      ),
    );
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(password);
    expect(stored).not.toContain(token);
    await server.runJobs('send-mail');
    expect(await server.sql('SELECT FROM outgoing_mails')).toEqual([]);
  });
});

describe('a mailed code', () => {
  it('works once, even when sent twice at a time', async () => {
    const { confirm, followLink } = await askForCode(newAddress());
    const results = await Promise.allSettled([
      confirm(),
      confirm(),
      followLink(),
    ]);
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(
      1,
    );
  });

  it('expires', async () => {
    const { confirm } = await askForCode(newAddress());
    server.clock.advance(15 * MINUTE);
    await expect(confirm()).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('allows five tries, however many come at once', async () => {
    const { confirm, guessWrong } = await askForCode(newAddress());
    const codes = await Promise.all(
      Array.from({ length: 12 }, () => guessWrong().catch(({ code }) => code)),
    );
    expect(codes.filter(code => code === 'wrong_code')).toHaveLength(5);
    await expect(confirm()).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('has a link that a mail scanner can open without spending it', async () => {
    const { link, followLink } = await askForCode(newAddress());
    const { origin, pathname, search } = new URL(link);
    expect([origin, search]).toEqual([server.settings.publicUrl, '']);

    const page = await fetch(server.url + pathname);
    expect(await page.text()).toContain('noonwatt://sign-in');
    expect((await followLink()).user.hasPassword).toBe(false);
  });

  it('goes to one address at most five times in a quarter of an hour', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 5; sent++) await askForCode(email);
    const refusal = await requestRoute(server.url, 'requestMagicLink', {
      body: { email },
    });
    expect([refusal.status, refusal.headers.get('retry-after')]).toEqual([
      429,
      '900',
    ]);

    server.clock.advance(15 * MINUTE);
    await askForCode(email);
  });
});

describe('signing in', () => {
  it('answers alike for an address with an account and one without', async () => {
    const { email } = await server.signUp();
    const repliesFor = (address: string) =>
      Promise.all(
        (['signIn', 'signUp', 'requestMagicLink'] as const).map(async name => {
          const reply = await requestRoute(server.url, name, {
            body: { email: address, password: 'not the password' },
          });
          return [
            reply.status,
            (await reply.text()).replace(/[\da-f-]{36}/, ''),
          ];
        }),
      );
    expect(await repliesFor(email)).toEqual(await repliesFor(newAddress()));
  });

  it('pauses after ten wrong passwords, counted across servers', async () => {
    const other = await server.startAnother();
    const { email, password } = await server.signUp();
    for (let tries = 0; tries < 10; tries++) {
      const { api } = tries % 2 ? server : other;
      await expect(
        api.signIn({ body: { email, password: 'wrong' } }),
      ).rejects.toMatchObject({ status: 401 });
    }
    await other.stop();
    await expect(signIn(email, password)).rejects.toMatchObject({
      status: 429,
      message: 'Too many tries. Try again in 15 minutes.',
    });
    await (await askForCode(email)).confirm();

    server.clock.advance(15 * MINUTE);
    await signIn(email, password);
  });

  it('counts a network by the address that the proxy saw, not one that it was told', async () => {
    const guessFrom = async (forwardedFor: string) => {
      const reply = await fetch(`${server.url}/v1/auth/sign-in`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-for': forwardedFor,
        },
        body: JSON.stringify({ email: newAddress(), password: 'wrong' }),
      });
      return reply.status;
    };
    await server.sql('DELETE FROM attempts');
    await guessFrom('192.0.2.1');
    await server.sql('UPDATE attempts SET count = 200');

    expect(await guessFrom('198.51.100.7, 192.0.2.1')).toBe(429);
    expect(await guessFrom('192.0.2.2')).toBe(401);
  });

  it('ends with signing out, on that phone only', async () => {
    const user = await server.signUp();
    const { token } = await signIn(user.email, user.password);
    await user.api.signOut();

    await expect(user.api.getMe()).rejects.toMatchObject({
      status: 401,
      code: 'signed_out',
    });
    expect((await createApiClient(server.url, token).getMe()).id).toBe(user.id);
  });
});

describe('a new password', () => {
  const password = 'a brand new password';

  it('needs the current one', async () => {
    const user = await server.signUp();
    server.clock.advance(HOUR);
    await expect(
      user.api.setPassword({ body: { password } }),
    ).rejects.toMatchObject({ code: 'wrong_current_password' });

    await user.api.setPassword({
      body: { password, currentPassword: user.password },
    });
    await signIn(user.email, password);
    await expect(signIn(user.email, user.password)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('can follow a mailed code instead, and signs other phones out', async () => {
    const user = await server.signUp();
    const { token } = await (await askForCode(user.email)).confirm();
    const phone = createApiClient(server.url, token);
    await phone.setPassword({ body: { password } });

    expect((await phone.getMe()).id).toBe(user.id);
    await expect(user.api.getMe()).rejects.toMatchObject({ status: 401 });
  });
});
