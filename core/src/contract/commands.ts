import type { RouteTable } from './route.ts';

export const commandRoutes = {} as const satisfies RouteTable;
