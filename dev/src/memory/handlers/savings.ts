import type { savingsRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const savingsHandlers: Partial<HandlersOf<typeof savingsRoutes>> = {};
