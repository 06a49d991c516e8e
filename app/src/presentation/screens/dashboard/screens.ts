export type DashboardParams = {
  Dashboard: undefined;
};

export const dashboardScreens = {};
