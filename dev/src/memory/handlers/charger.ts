import type { chargerRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const chargerHandlers: Partial<HandlersOf<typeof chargerRoutes>> = {};
