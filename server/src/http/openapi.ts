import { STATUS_CODES } from 'node:http';

import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { ProblemSchema } from './problem.ts';
import type { Route } from './route.ts';

type RequestBody = NonNullable<RouteConfig['request']>['body'];
type Responses = RouteConfig['responses'];

function describeRequestBody({ body, upload }: Route): RequestBody {
  if (upload) {
    const schema = z.object({
      ...(body instanceof z.ZodObject ? body.shape : {}),
      [upload.field]: z.string().meta({ format: 'binary' }),
    });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response }: Route): Responses {
  if (response === null) return { 204: { description: 'No Content' } };
  const { contentType, schema } =
    'contentType' in response ? response : { contentType: 'application/json', schema: response };
  return { 200: { description: 'OK', content: { [contentType]: { schema } } } };
}

function listProblemStatuses(route: Route): number[] {
  return [
    ...(route.params || route.query ? [400] : []),
    ...(route.body || route.upload ? [400, 413] : []),
    ...(route.access === 'member' ? [401, 429] : []),
    ...(route.problems ?? []),
  ];
}

function describeRoute(route: Route): RouteConfig {
  const responses = describeSuccess(route);
  if (route.getEtag) responses[304] = { description: 'Not Modified' };
  for (const status of listProblemStatuses(route)) {
    responses[status] = {
      description: STATUS_CODES[status] ?? 'Error',
      content: { 'application/problem+json': { schema: ProblemSchema } },
    };
  }
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    security: route.access === 'member' ? [{ sessionToken: [] }] : [],
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses,
  };
}

/** `extraSchemas` are named schemas that clients need although no route references them. */
export function createOpenApiDocument(routes: Route[], extraSchemas: z.ZodType[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'sessionToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...extraSchemas.map((schema) => ({ type: 'schema' as const, schema })),
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Ritu API', version: '1.0.0' },
  });
}
