import type { RouteTable } from './route.ts';

export const notificationRoutes = {} as const satisfies RouteTable;
