import { DashboardScreen } from './DashboardScreen';

export type DashboardParams = {
  Dashboard: undefined;
};

export const dashboardScreens = { Dashboard: DashboardScreen };
