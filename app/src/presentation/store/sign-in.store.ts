import {
  type BodyOf,
  type Confirmation,
  parseSignInLink,
} from '@noonwatt/core/contract';
import { api } from './api';
import { services } from './services';
import { keepSession, useSession } from './session.store';

/** Why a code was asked for. A sign-up also has the password that it confirms. */
interface CodeRequest {
  email: string;
  password?: string;
  wantsNewPassword?: boolean;
}

let awaited: (CodeRequest & { challengeId: string }) | undefined;

export async function signIn(body: BodyOf<'signIn'>): Promise<void> {
  keepSession(await api.signIn({ body }));
  awaited = undefined;
}

export async function requestCode(request: CodeRequest): Promise<void> {
  const { email, password } = request;
  const { locale } = services().deviceInfo;
  const { challengeId } = await (password === undefined
    ? api.requestMagicLink({ body: { email, locale } })
    : api.signUp({ body: { email, password, locale } }));
  awaited = { ...request, challengeId };
}

export async function resendCode(): Promise<void> {
  if (awaited) await requestCode(awaited);
}

async function confirmChallenge(body: Confirmation): Promise<void> {
  const session = await api.confirmCode({ body });
  const lacksPassword = body.discardPassword && !session.user.hasPassword;
  keepSession(session, awaited?.wantsNewPassword || lacksPassword);
  awaited = undefined;
}

export async function signInByCode(code: string): Promise<void> {
  if (awaited)
    await confirmChallenge({ challengeId: awaited.challengeId, code });
}

/**
 * Someone else could be behind a link. So it never replaces a session, and it sets
 * a sign-up's password only on the phone where that was typed.
 */
export async function signInByLink(link: string): Promise<void> {
  const confirmation = parseSignInLink(link);
  if (confirmation && !useSession.getState().session) {
    const discardPassword = confirmation.challengeId !== awaited?.challengeId;
    await confirmChallenge({ ...confirmation, discardPassword });
  }
}
