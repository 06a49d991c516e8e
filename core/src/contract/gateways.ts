import type { RouteTable } from './route.ts';

export const gatewayRoutes = {} as const satisfies RouteTable;
