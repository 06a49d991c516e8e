import type { SiteListItem } from '@noonwatt/core/contract';
import {
  localDateAt,
  type Period,
  periodAround,
  type TimeZone,
} from '@noonwatt/core/time';
import { useState } from 'react';
import { type Remote, useRemote } from '../../../hooks';
import { serverNow } from '../../../store';
import { siteListStore } from '../../../store/sites.store';

interface SitesByMonth {
  sites: Remote<SiteListItem[]>;
  month: Period;
  onMonthChange: (month: Period) => void;
}

/** The user's sites with a month's totals, in one request. */
export function useSitesByMonth(): SitesByMonth {
  const [openedAt] = useState(serverNow);
  const [zone, setZone] = useState<TimeZone>();
  const [chosen, setChosen] = useState<Period>();
  const [loaded, setLoaded] = useState<Remote<SiteListItem[]>>();

  // The present month is the first site's, whose zone the first reply brings.
  const month =
    chosen ?? periodAround('month', localDateAt(openedAt, zone ?? 'UTC'));
  const sites = useRemote(siteListStore, { query: { month: month.from } });
  const first = sites.data?.[0];
  if (first && !zone) setZone(first.timezone);

  // The cards stay in place, without figures, while another month loads.
  if (sites.data && sites !== loaded) setLoaded(sites);
  const meanwhile = {
    data: loaded?.data?.map(({ totals, ...site }) => site),
    updatedAt: loaded?.updatedAt,
  };
  return {
    sites: sites.data ? sites : { ...sites, ...meanwhile },
    month,
    onMonthChange: setChosen,
  };
}
