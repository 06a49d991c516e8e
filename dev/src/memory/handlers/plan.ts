import type { planRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const planHandlers: Partial<HandlersOf<typeof planRoutes>> = {};
