import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  type Access,
  accountErrors,
  gatewayErrors,
  idSchema,
  siteErrors,
} from '@noonwatt/core/contract';
import { Batcher } from '../batching/batcher.ts';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { fingerprint } from '../secrets/secrets.ts';
import {
  type CallerRow,
  FIND_CALLER,
  FIND_GATEWAYS,
  type GatewayRow,
} from './access.queries.ts';
import { CALL_RATE } from './call-costs.ts';
import type { CallingGateway, IdentifiedRequest, Identity } from './callers.ts';
import { notFound } from './errors.ts';
import { Costs, RequiresAccess } from './handles.ts';
import { RateLimit } from './rate-limit.ts';

type GuardedRequest = IdentifiedRequest & { params: Record<string, string> };

/** Decides who may call what, and how often. To a stranger, a site does not exist. */
@Injectable()
export class AccessGuard implements CanActivate {
  /** Shares queries instead of caching, so a revoked secret stops at once. */
  private readonly gateways = new Batcher<string, Map<string, CallingGateway>>({
    gatherMs: 2,
    maxBatchSize: 500,
    maxBatchesAtOnce: 1,
    maxWaiting: 20_000,
    run: async hashes => {
      const rows = await this.db.query<GatewayRow>(FIND_GATEWAYS, [hashes]);
      return new Map(rows.map(row => [row.secretHash, row]));
    },
  });

  private readonly rate = new RateLimit(CALL_RATE);

  constructor(
    private readonly reflector: Reflector,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const access = this.reflector.get(RequiresAccess, context.getHandler());
    // A handler that does not say who may call it is closed.
    if (!access) return false;

    request.identity = await this.identify(access, request);
    const caller = request.identity.user ?? request.identity.gateway;
    if (caller) {
      const cost = this.reflector.get(Costs, context.getHandler());
      this.rate.spend(caller.id, cost, this.clock.now());
    }
    const ids = Object.values(request.params);
    if (!ids.every(id => idSchema.safeParse(id).success)) throw notFound();
    return true;
  }

  private async identify(
    access: Access,
    { headers, params }: GuardedRequest,
  ): Promise<Identity> {
    if (access === 'public') return {};
    const bearer = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (access === 'gateway') {
      const gateway = bearer && (await this.findGateway(bearer));
      if (!gateway) throw gatewayErrors.wrongSecret();
      return { gateway };
    }

    const identity = bearer && (await this.findUser(bearer, params.siteId));
    if (!identity) throw accountErrors.signedOut();
    if (access !== 'user' && !identity.site) throw siteErrors.notFound();
    if (access === 'owner' && identity.site?.role !== 'owner') {
      throw siteErrors.ownersOnly();
    }
    return identity;
  }

  private async findGateway(
    secret: string,
  ): Promise<CallingGateway | undefined> {
    const secretHash = fingerprint(secret);
    return (await this.gateways.add(secretHash)).get(secretHash);
  }

  private async findUser(
    token: string,
    siteId: string | undefined,
  ): Promise<Identity | undefined> {
    const tokenHash = fingerprint(token);
    const [row] = await this.db.query<CallerRow>(FIND_CALLER, [
      tokenHash,
      idSchema.optional().safeParse(siteId).data,
    ]);
    if (!row) return undefined;
    const { userId, email, ...site } = row;
    return {
      user: { id: userId, email, tokenHash },
      site: site.role === null ? undefined : site,
    };
  }
}
