import type { RouteTable } from './route.ts';

export const chargerRoutes = {} as const satisfies RouteTable;
