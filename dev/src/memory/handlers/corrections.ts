import type { correctionRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const correctionHandlers: Partial<HandlersOf<typeof correctionRoutes>> =
  {};
