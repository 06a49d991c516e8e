import { applyDecorators, type INestApplication } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiOperation,
  ApiParam,
  ApiQuery,
  ApiResponse,
  DocumentBuilder,
  type SchemaObject,
  SwaggerModule,
} from '@nestjs/swagger';
import {
  type Access,
  CSV_FILE,
  type CsvFile,
  errorReplySchema,
  type Route,
} from '@noonwatt/core/contract';
import { z } from 'zod';

type Payload = z.ZodType | CsvFile;

const CALLERS: Record<Access, string> = {
  public: 'Anyone',
  user: 'Signed-in users',
  member: "A site's members",
  owner: "A site's owners",
  gateway: 'Gateways',
};

function mediaTypeOf(payload: Payload): string {
  return payload === CSV_FILE ? CSV_FILE : 'application/json';
}

function schemaOf(payload: Payload, io: 'input' | 'output'): SchemaObject {
  if (payload === CSV_FILE) return { type: 'string' };
  // zod types its result as any JSON Schema, whichever dialect is asked for.
  return z.toJSONSchema(payload, {
    target: 'openapi-3.0',
    unrepresentable: 'any',
    io,
  }) as SchemaObject;
}

function parameters({ path, query }: Route): MethodDecorator[] {
  const { properties = {}, required = [] } = query
    ? schemaOf(query, 'input')
    : {};
  return [
    ...(path.match(/(?<=:)\w+/g) ?? []).map(name =>
      ApiParam({ name, schema: { type: 'string', format: 'uuid' } }),
    ),
    ...Object.entries(properties).map(([name, schema]) =>
      ApiQuery({ name, schema, required: required.includes(name) }),
    ),
  ];
}

function requestBody({ body }: Route): MethodDecorator[] {
  if (!body) return [];
  const schema = schemaOf(body, 'input');
  return [ApiConsumes(mediaTypeOf(body)), ApiBody({ schema })];
}

function response(
  status: number | 'default',
  description: string,
  payload?: Payload,
): MethodDecorator {
  const content = payload && {
    [mediaTypeOf(payload)]: { schema: schemaOf(payload, 'output') },
  };
  return ApiResponse({ status, description, content });
}

export function Documented(
  operationId: string,
  route: Route,
  status: number,
): MethodDecorator {
  const { summary, access, reply } = route;
  return applyDecorators(
    ApiOperation({ operationId, summary, tags: [CALLERS[access]] }),
    ...(access === 'public' ? [] : [ApiBearerAuth()]),
    ...parameters(route),
    ...requestBody(route),
    response(status, 'Done', reply),
    response('default', 'Refused', errorReplySchema),
  );
}

/** Serves `/openapi.json`, and a page that shows it at `/docs`. */
export function serveOpenApi(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Noonwatt')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'token or gateway secret' })
    .build();
  SwaggerModule.setup(
    'docs',
    app,
    () =>
      SwaggerModule.createDocument(app, outline, { autoTagControllers: false }),
    { jsonDocumentUrl: 'openapi.json', raw: ['json'] },
  );
}
