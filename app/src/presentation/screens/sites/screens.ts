import { PairScreen } from './PairScreen';
import { SiteDetailsScreen } from './SiteDetailsScreen';

export type SiteParams = {
  Pair: undefined;
  SiteDetails: undefined;
};

export const siteScreens = { Pair: PairScreen, SiteDetails: SiteDetailsScreen };
