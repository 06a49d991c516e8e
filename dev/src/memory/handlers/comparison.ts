import type { comparisonRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const comparisonHandlers: Partial<HandlersOf<typeof comparisonRoutes>> =
  {};
