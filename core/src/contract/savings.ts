import type { RouteTable } from './route.ts';

export const savingsRoutes = {} as const satisfies RouteTable;
