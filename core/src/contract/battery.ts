import type { RouteTable } from './route.ts';

export const batteryRoutes = {} as const satisfies RouteTable;
