import { randomInt, randomUUID } from 'node:crypto';
import {
  accountErrors,
  type accountRoutes,
  type BodyOf,
  type ReplyOf,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@noonwatt/core/contract';
import { type Instant, MINUTE } from '@noonwatt/core/time';
import type { Call, HandlersOf } from '../handler.ts';
import { keptFor } from '../memory-state.ts';

interface Challenge {
  request: BodyOf<'requestMagicLink' | 'signUp'>;
  code: string;
  expiresAt: Instant;
}

const challengesOf = keptFor(() => new Map<string, Challenge>());
const mailProvedTokensOf = keptFor(() => new Set<string>());

function mailCode({
  state,
  body,
  now,
}: Call<'requestMagicLink'>): ReplyOf<'requestMagicLink'> {
  const challengeId = randomUUID();
  const code = String(randomInt(100_000, 1_000_000));
  const expiresAt = now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE;
  challengesOf(state).set(challengeId, { request: body, code, expiresAt });
  state.mailedCodes.set(body.email, code);
  return { challengeId };
}

export const accountHandlers: HandlersOf<typeof accountRoutes> = {
  signUp: mailCode,
  requestMagicLink: mailCode,

  confirmCode({ state, body, now }) {
    const challenge = challengesOf(state).get(body.challengeId);
    if (!challenge || challenge.expiresAt <= now) {
      throw accountErrors.codeExpired();
    }
    if (challenge.code !== body.code) throw accountErrors.wrongCode();
    challengesOf(state).delete(body.challengeId);
    const session = state.openSession({
      ...challenge.request,
      ...(body.discardPassword && { password: undefined }),
    });
    mailProvedTokensOf(state).add(session.token);
    return session;
  },

  signIn({ state, body }) {
    const user = state.findUser(body.email);
    if (!user || state.passwords.get(user) !== body.password) {
      throw accountErrors.wrongCredentials();
    }
    return state.openSession(body);
  },

  signOut: ({ state, token }) => state.usersByToken.delete(token),
  getMe: ({ user }) => user,

  setPassword({ state, user, token, body }) {
    const isAllowed =
      mailProvedTokensOf(state).has(token) ||
      state.passwords.get(user) === body.currentPassword;
    if (!isAllowed) throw accountErrors.wrongCurrentPassword();
    state.setPassword(user, body.password);
    for (const [other, holder] of state.usersByToken) {
      if (holder === user && other !== token) state.usersByToken.delete(other);
    }
    return user;
  },
};
