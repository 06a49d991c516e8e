import { Readable } from 'node:stream';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { ApiError, CSV_FILE, type Route } from '@noonwatt/core/contract';
import type { z } from 'zod';
import { describeFault } from './errors.ts';

/** Checks a handler's `@Query()` and `@Body()` against its route. */
export class ContractPipe implements PipeTransform {
  constructor(private readonly route: Route) {}

  transform(value: unknown, { type }: ArgumentMetadata): unknown {
    const { query, body } = this.route;
    if (type === 'query' && query) return check(query, value);
    if (type !== 'body' || !body) return value;
    return body === CSV_FILE ? fileOf(value) : check(body, value);
  }
}

function check(schema: z.ZodType, value: unknown): unknown {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError(400, 'invalid_request', describeFault(result.error));
}

function fileOf(body: unknown): Readable {
  if (body instanceof Readable) return body;
  throw new ApiError(
    400,
    'invalid_request',
    `Send the file itself as the body, as ${CSV_FILE}.`,
  );
}
