import type { RouteTable } from './route.ts';

export const memberRoutes = {} as const satisfies RouteTable;
