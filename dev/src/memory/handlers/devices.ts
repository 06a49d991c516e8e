import type { deviceRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const deviceHandlers: Partial<HandlersOf<typeof deviceRoutes>> = {};
