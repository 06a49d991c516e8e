import type { ReactNode } from 'react';
import { accountScreens } from '../screens/account/screens';
import { batteryScreens } from '../screens/battery/screens';
import { chargerScreens } from '../screens/charger/screens';
import { comparisonScreens } from '../screens/comparison/screens';
import { correctionScreens } from '../screens/corrections/screens';
import { dashboardScreens } from '../screens/dashboard/screens';
import { deviceScreens } from '../screens/devices/screens';
import { gatewayScreens } from '../screens/gateway/screens';
import { historyScreens } from '../screens/history/screens';
import { importScreens } from '../screens/imports/screens';
import { memberScreens } from '../screens/members/screens';
import { notificationScreens } from '../screens/notifications/screens';
import { optimisationScreens } from '../screens/optimisation/screens';
import { savingsScreens } from '../screens/savings/screens';
import { settingsScreens } from '../screens/settings/screens';
import { siteScreens } from '../screens/sites/screens';
import { SiteListScreen } from '../screens/sites/SiteListScreen';
import { supportScreens } from '../screens/support/screens';
import { tariffScreens } from '../screens/tariffs/screens';
import type { ScreenName, ScreenProps } from './params';

/** Each tab's stack holds them all, so that any opens any other with a way back. */
export const SITE_SCREENS = {
  ...accountScreens,
  ...batteryScreens,
  ...chargerScreens,
  ...comparisonScreens,
  ...correctionScreens,
  ...dashboardScreens,
  ...deviceScreens,
  ...gatewayScreens,
  ...historyScreens,
  ...importScreens,
  ...memberScreens,
  ...notificationScreens,
  ...optimisationScreens,
  ...savingsScreens,
  ...settingsScreens,
  ...siteScreens,
  ...supportScreens,
  ...tariffScreens,
} satisfies { [Name in ScreenName]: (props: ScreenProps<Name>) => ReactNode };

/** What can be reached while no site is open. */
export const SITELESS_SCREENS = {
  SiteList: SiteListScreen,
  Pair: siteScreens.Pair,
  Support: supportScreens.Support,
  ...accountScreens,
};
