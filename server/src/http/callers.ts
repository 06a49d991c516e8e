import { createParamDecorator } from '@nestjs/common';
import type { Role } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import type { FastifyRequest } from 'fastify';
import type { SiteEntity } from '../sites/site.entity.ts';

export interface Caller {
  id: string;
  email: string;
  /** Identifies the sign-in that made this call. */
  tokenHash: string;
}

export type MemberSite = SiteEntity & { role: Role };

export interface CallingGateway {
  id: string;
  serial: string;
  siteId: string | null;
  /** Its site keeps nothing that was measured before this. */
  acceptsFrom: Instant | null;
  /** Rises whenever one of its site's devices loses or changes its key. */
  slotsRevision: number;
}

/** What the access guard found out. The route's access says which parts. */
export interface Identity {
  user?: Caller;
  site?: MemberSite;
  gateway?: CallingGateway;
}

export type IdentifiedRequest = FastifyRequest & { identity?: Identity };

function identityPart(part: keyof Identity): () => ParameterDecorator {
  return createParamDecorator((_data, context) => {
    const { identity } = context.switchToHttp().getRequest<IdentifiedRequest>();
    const found = identity?.[part];
    if (!found) throw new Error(`This route's access gives it no ${part}`);
    return found;
  });
}

export const CurrentUser = identityPart('user');
export const CurrentSite = identityPart('site');
export const CurrentGateway = identityPart('gateway');
