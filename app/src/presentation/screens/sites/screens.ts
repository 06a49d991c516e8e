export type SiteParams = {
  Pair: undefined;
  SiteDetails: undefined;
};

export const siteScreens = {};
