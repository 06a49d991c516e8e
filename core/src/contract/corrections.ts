import type { RouteTable } from './route.ts';

export const correctionRoutes = {} as const satisfies RouteTable;
