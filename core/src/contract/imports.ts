import type { RouteTable } from './route.ts';

export const importRoutes = {} as const satisfies RouteTable;
