import type { RouteTable } from './route.ts';

export const accountRoutes = {} as const satisfies RouteTable;
