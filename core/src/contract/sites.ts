import type { RouteTable } from './route.ts';

export const siteRoutes = {} as const satisfies RouteTable;
