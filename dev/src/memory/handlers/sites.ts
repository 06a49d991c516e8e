import {
  siteErrors,
  type SiteListItem,
  type siteRoutes,
} from '@noonwatt/core/contract';
import { byName, FLOWS, knownOrNull, sumKnown } from '@noonwatt/core/energy';
import {
  daysInterval,
  type LocalDate,
  periodAround,
} from '@noonwatt/core/time';
import { PLACES } from '../../demo/sample-data.ts';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import { connectionOf } from './live.ts';

function totalsOf(site: MemorySite, month: LocalDate): SiteListItem['totals'] {
  const { from, to } = periodAround('month', month);
  const series = site.quarters(daysInterval(from, to, site.details.timezone));
  return byName(FLOWS, flow => knownOrNull(sumKnown(series[flow])));
}

export const siteHandlers: HandlersOf<typeof siteRoutes> = {
  listSites: ({ state, user, query: { month } }) =>
    state.sitesOf(user).map(({ site, role }) => ({
      ...site.seenAs(role),
      ...connectionOf(site),
      gridW: site.gateway.online ? (site.gateway.newest?.gridW ?? null) : null,
      totals: month ? totalsOf(site, month) : undefined,
    })),

  pairSite: ({ state, user, body }) =>
    state.pairSite(user, body).seenAs('owner'),
  getSite: ({ site, role }) => site.seenAs(role),
  deleteSite: ({ state, siteId }) => state.deleteSite(siteId),

  updateSite({ site, role, body }) {
    Object.assign(site.details, body);
    return site.seenAs(role);
  },

  listPostcodeCountries: () => [{ code: 'BE', name: 'Belgium' }],

  findPostcode({ query }) {
    const place = PLACES.find(({ postcode }) => postcode === query.postcode);
    if (!place || query.country !== 'BE') throw siteErrors.postcodeUnknown();
    return place;
  },
};
