import type { SiteListItem } from '@noonwatt/core/contract';
import { localDateAt, type Period, periodAround } from '@noonwatt/core/time';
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
  // No site's zone is known before the first reply.
  const [month, setMonth] = useState(() =>
    periodAround('month', localDateAt(serverNow(), 'UTC')),
  );
  // The cards stay in place, without figures, while another month loads.
  const [meanwhile, setMeanwhile] =
    useState<Pick<Remote<SiteListItem[]>, 'data' | 'updatedAt'>>();
  const sites = useRemote(siteListStore, { query: { month: month.from } });
  const { data, updatedAt } = sites.data ? sites : (meanwhile ?? sites);
  return {
    sites: { ...sites, data, updatedAt },
    month,
    onMonthChange: next => {
      setMeanwhile({
        data: data?.map(({ totals, ...site }) => site),
        updatedAt,
      });
      setMonth(next);
    },
  };
}
