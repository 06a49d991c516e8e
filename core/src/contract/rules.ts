import type { RouteTable } from './route.ts';

export const ruleRoutes = {} as const satisfies RouteTable;
