import { type Request, type RequestHandler, Router } from 'express';

import type { Dependencies } from '../dependencies.ts';
import { createJsonReader, createUploadReader } from './bodyReaders.ts';
import { parseInput } from './problem.ts';
import type { Route } from './route.ts';

/** Resolves to the id of the request's member, or throws a problem. */
export type Authenticate = (request: Request) => Promise<string>;

function createHandler(
  route: Route,
  dependencies: Dependencies,
  authenticate: Authenticate,
): RequestHandler {
  const readBody = route.upload
    ? createUploadReader(route.upload)
    : createJsonReader(route.maxBodyBytes);

  return async (request, response) => {
    response.setHeader('Cache-Control', route.getEtag ? 'private, no-cache' : 'no-store');
    // Authentication comes first, so that no body is buffered for an unknown client.
    const userId = route.access === 'member' ? await authenticate(request) : undefined;
    if (route.body || route.upload) await readBody(request, response);
    const input = {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
      file: request.file?.buffer,
      userId,
      request,
      response,
    };

    if (route.getEtag) {
      response.setHeader('ETag', `W/"${await route.getEtag(dependencies)}"`);
      if (request.fresh) {
        response.status(304).end();
        return;
      }
    }

    if (route.response === null) {
      await route.handle(input, dependencies);
      response.status(204).end();
    } else if ('contentType' in route.response) {
      response.type(route.response.contentType);
      await route.handle(input, dependencies);
    } else {
      response.json(await route.handle(input, dependencies));
    }
  };
}

export function createRouter(
  routes: Route[],
  dependencies: Dependencies,
  authenticate: Authenticate,
): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createHandler(route, dependencies, authenticate));
  }
  return router;
}
