import type { RouteTable } from './route.ts';

export const liveRoutes = {} as const satisfies RouteTable;
