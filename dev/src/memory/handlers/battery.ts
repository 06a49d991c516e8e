import type { batteryRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const batteryHandlers: Partial<HandlersOf<typeof batteryRoutes>> = {};
