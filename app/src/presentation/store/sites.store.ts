import type { RequestOf, Site } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import type { ScreenName } from '../navigation/params';
import { api } from './api';
import { LIVE_POLL_MS } from './live.store';
import { setPreferences } from './preferences.store';
import { RemoteStore } from './remote/remote-store';
import { forgetSitesBut, useSession } from './session.store';
import { mayCloseForms } from './unsaved-forms';

export const siteListStore = new RemoteStore('listSites', {
  pollMs: LIVE_POLL_MS,
  onReply: sites => forgetSitesBut(sites.map(site => site.id)),
});

export const siteStore = new RemoteStore('getSite', { pollMs: MINUTE });

export function openSite(site: Site, openingScreen?: ScreenName): void {
  siteStore.set({ siteId: site.id }, site);
  useSession.setState({ siteId: site.id, openingScreen });
  setPreferences({ siteId: site.id });
}

/** Goes back to the Site list. */
export function closeSite(): void {
  useSession.setState({ siteId: null });
}

export async function updateSite(
  request: RequestOf<'updateSite'>,
): Promise<void> {
  siteStore.set({ siteId: request.siteId }, await api.updateSite(request));
}

export function openNewSite(site: Site): void {
  // A list that is on its way would not have the site, and so forget it.
  void siteListStore.refresh();
  openSite(site);
}

export async function openSiteAt(
  siteId: string,
  screen: ScreenName,
): Promise<void> {
  if (await mayCloseForms()) openSite(await api.getSite({ siteId }), screen);
}
