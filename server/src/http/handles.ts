import {
  applyDecorators,
  Header,
  HttpCode,
  RequestMapping,
  RequestMethod,
  UsePipes,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  type Access,
  type Route,
  type RouteName,
  routes,
} from '@noonwatt/core/contract';
import { CALL_COSTS } from './call-costs.ts';
import { ContractPipe } from './contract.pipe.ts';
import { Documented } from './openapi.ts';

export const RequiresAccess = Reflector.createDecorator<Access>();
export const Costs = Reflector.createDecorator<number>();

export function urlOf(route: Route): string {
  return `/v1/${route.path}`;
}

function usualStatus({ method, reply }: Route): number {
  if (!reply) return 204;
  return method === 'POST' ? 201 : 200;
}

/**
 * Makes a method the handler of one of the contract's routes, which gives it its
 * path, access, OpenAPI entry, and a checked `@Body()` and `@Query()`. A POST
 * that creates nothing says `{ status: 200 }`.
 */
export function Handles(
  name: RouteName,
  options: { status?: number } = {},
): MethodDecorator {
  const route: Route = routes[name];
  const status = options.status ?? usualStatus(route);
  return applyDecorators(
    RequestMapping({ method: RequestMethod[route.method], path: urlOf(route) }),
    HttpCode(status),
    // A phone's HTTP cache would keep private data past a sign-out.
    Header('cache-control', 'no-store'),
    RequiresAccess(route.access),
    Costs(CALL_COSTS[name] ?? 1),
    UsePipes(new ContractPipe(route)),
    Documented(name, route, status),
  );
}
