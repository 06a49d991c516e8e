import type { historyRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const historyHandlers: Partial<HandlersOf<typeof historyRoutes>> = {};
