import type { Site } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import { useContext } from 'react';
import { SiteContext } from '../providers/SiteContext';
import { useFormats } from './useFormats';

interface CurrentSite {
  site: Site;
  siteId: string;
  isOwner: boolean;
  format: Formats;
}

export function useSite(): CurrentSite {
  const site = useContext(SiteContext);
  if (!site) throw new Error("This screen belongs under a site's tabs.");
  const format = useFormats(site);
  return { site, siteId: site.id, isOwner: site.role === 'owner', format };
}
