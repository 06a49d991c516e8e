import type { RouteTable } from './route.ts';

export const privacyRoutes = {} as const satisfies RouteTable;
