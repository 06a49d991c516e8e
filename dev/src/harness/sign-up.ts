import { randomUUID } from 'node:crypto';
import type { User } from '@noonwatt/core/contract';
import type { MailCatcher } from '../mail/mail-catcher.ts';
import { type ApiClient, createApiClient } from './api-client.ts';

export interface TestUser extends User {
  password: string;
  token: string;
  api: ApiClient;
}

/** Passes over other mail to the address, such as an invitation. */
export async function nextCode(
  mail: MailCatcher,
  email: string,
): Promise<string> {
  return (await mail.next(email)).code ?? nextCode(mail, email);
}

/** Signs up as a user does, with the code from the mail. */
export async function signUp(
  serverUrl: string,
  mail: MailCatcher,
  email = `user-${randomUUID().slice(0, 8)}@example.com`,
  password = 'a long enough password',
): Promise<TestUser> {
  const api = createApiClient(serverUrl);
  const { challengeId } = await api.signUp({ body: { email, password } });
  const code = await nextCode(mail, email);
  const { token, user } = await api.confirmCode({
    body: { challengeId, code },
  });
  return { ...user, password, token, api: createApiClient(serverUrl, token) };
}
