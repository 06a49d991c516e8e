import type { BodyOf } from '@noonwatt/core/contract';
import { api, shareCsv } from './api';
import { endSession, keepSession, useSession } from './session.store';

export async function setPassword(body: BodyOf<'setPassword'>): Promise<void> {
  const user = await api.setPassword({ body });
  const { session } = useSession.getState();
  if (session) keepSession({ ...session, user });
}

export function skipNewPassword(): void {
  useSession.setState({ wantsNewPassword: false });
}

/** The phone forgets its token at once, even if the server cannot be told. */
export function signOut(): void {
  api.signOut().catch(() => undefined);
  endSession();
}

export function exportMyData(): Promise<void> {
  return shareCsv('exportMyData', { query: {} }, 'my data');
}
