import type { commandRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const commandHandlers: Partial<HandlersOf<typeof commandRoutes>> = {};
