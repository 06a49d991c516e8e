import type { ruleRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const ruleHandlers: Partial<HandlersOf<typeof ruleRoutes>> = {};
