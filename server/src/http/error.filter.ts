import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import { ApiError } from '@noonwatt/core/contract';
import { type Instant, SECOND, toIso } from '@noonwatt/core/time';
import type { FastifyReply } from 'fastify';
import { EntityNotFoundError } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import {
  isContention,
  isDatabaseAway,
  isMissingReference,
} from '../database/failures.ts';
import { tooLarge } from './bodies.ts';
import type { IdentifiedRequest } from './callers.ts';
import { notFound, RetryLaterError, serverBusy } from './errors.ts';

/** An outage fails thousands of requests a second, all for one reason. */
const OUTAGE_LOG_PAUSE_MS = 10 * SECOND;

/** Turns whatever went wrong into `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);
  private quietUntil: Instant = 0;

  constructor(private readonly clock: Clock) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<IdentifiedRequest>();
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refusal = this.refusalFor(error, request);
    if (refusal instanceof RetryLaterError) {
      reply.header('retry-after', refusal.retryAfterSeconds);
    }
    // A gateway whose clock is wrong can set it from the refusal.
    const serverTime = request.identity?.gateway && toIso(this.clock.now());
    void reply
      .status(refusal.status)
      .type('application/json')
      .removeHeader('content-disposition')
      // Fastify would hang up on a body that it refuses, and a client that is
      // still sending would then see a broken pipe instead of the reason.
      .removeHeader('connection')
      .send({ code: refusal.code, message: refusal.message, serverTime });
  }

  private refusalFor(error: unknown, request: IdentifiedRequest): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof HttpException && error.getStatus() < 500) {
      return fromFramework(error, request.routeOptions.bodyLimit);
    }
    if (isMissingReference(error) || error instanceof EntityNotFoundError) {
      return notFound();
    }
    if (isDatabaseAway(error) || isContention(error)) {
      this.noteOutage(error);
      return serverBusy();
    }
    const { method, url } = request.routeOptions;
    this.logger.error(`${method} ${url} failed`, error);
    return new ApiError(
      500,
      'server_error',
      'Something went wrong on our side. Try again later.',
    );
  }

  private noteOutage(error: unknown): void {
    if (this.clock.now() < this.quietUntil) return;
    this.quietUntil = this.clock.now() + OUTAGE_LOG_PAUSE_MS;
    this.logger.warn('The database is away or busy', error);
  }
}

function fromFramework(error: HttpException, bodyLimit: number): ApiError {
  const status = error.getStatus();
  if (status === 404) return notFound();
  if (status === 413) return tooLarge(bodyLimit);
  return new ApiError(status, 'invalid_request', error.message);
}
