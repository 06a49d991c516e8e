import type { RouteTable } from './route.ts';

export const tariffRoutes = {} as const satisfies RouteTable;
