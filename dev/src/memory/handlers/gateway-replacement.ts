import type { gatewayReplacementRoutes } from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';

export const gatewayReplacementHandlers: Partial<
  HandlersOf<typeof gatewayReplacementRoutes>
> = {};
