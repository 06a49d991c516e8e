import {
  type RouteName,
  type Session,
  sessionSchema,
} from '@noonwatt/core/contract';
import { create } from 'zustand';
import type { ScreenName } from '../navigation/params';
import { parseStored } from './parse-stored';
import { setPreferences, usePreferences } from './preferences.store';
import { dropEntries } from './remote/replies';
import {
  type Address,
  clearSavedReplies,
  removeSavedReplies,
} from './remote/saved-replies';
import { reportError, services } from './services';

interface SessionState {
  session: Session | null;
  /** The site whose tabs are open. */
  siteId: string | null;
  /** The screen that they open at, if not the Dashboard. */
  openingScreen?: ScreenName;
  /** The user came in by "Forgot password?" and has not chosen a new one yet. */
  wantsNewPassword: boolean;
}

export const useSession = create<SessionState>(() => ({
  session: null,
  siteId: null,
  openingScreen: undefined,
  wantsNewPassword: false,
}));

function identify(session: Session | null): void {
  const { backend, crashReporter } = services();
  backend.setToken(session?.token ?? null);
  crashReporter?.setUserId(session?.user.id ?? null);
}

export async function restoreSession(): Promise<void> {
  const stored = services().tokenVault.read();
  const session = (await parseStored(stored, sessionSchema)) ?? null;
  identify(session);
  const siteId = session && usePreferences.getState().siteId;
  useSession.setState({ ...useSession.getInitialState(), session, siteId });
}

export function keepSession(session: Session, wantsNewPassword = false): void {
  identify(session);
  useSession.setState({ session, wantsNewPassword });
  services().tokenVault.write(JSON.stringify(session)).catch(reportError);
}

/** Leaves nothing of the account on the phone. */
export function endSession(): void {
  identify(null);
  useSession.setState(useSession.getInitialState());
  setPreferences({ siteId: null });
  dropEntries(() => true);
  clearSavedReplies();
  services().tokenVault.clear().catch(reportError);
}

function forgetReplies(matches: (address: Address) => boolean): void {
  dropEntries(matches);
  removeSavedReplies(matches);
}

function forgetSites(isLost: (siteId: string) => boolean): void {
  const isOfLostSite = ({ siteId }: { siteId?: string | null }): boolean =>
    siteId != null && isLost(siteId);
  if (isOfLostSite(useSession.getState())) {
    useSession.setState({ siteId: null });
  }
  if (isOfLostSite(usePreferences.getState())) setPreferences({ siteId: null });
  forgetReplies(isOfLostSite);
}

/** Replies that belong to no one site, but tell of them all. */
const LISTS_OF_SITES: string[] = [
  'listSites',
  'listNotifications',
] satisfies RouteName[];

/** Leaves nothing on the phone of a site that the user no longer belongs to. */
export function forgetSite(siteId: string | undefined): void {
  forgetSites(id => id === siteId);
  forgetReplies(({ route }) => LISTS_OF_SITES.includes(route));
}

export function forgetSitesBut(kept: string[]): void {
  forgetSites(id => !kept.includes(id));
}
