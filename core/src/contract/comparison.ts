import type { RouteTable } from './route.ts';

export const comparisonRoutes = {} as const satisfies RouteTable;
