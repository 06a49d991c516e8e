import type { tariffRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const tariffHandlers: Partial<HandlersOf<typeof tariffRoutes>> = {};
