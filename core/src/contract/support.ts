import type { RouteTable } from './route.ts';

export const supportRoutes = {} as const satisfies RouteTable;
