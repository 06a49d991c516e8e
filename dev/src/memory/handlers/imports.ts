import type { importRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const importHandlers: Partial<HandlersOf<typeof importRoutes>> = {};
