import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';

/** `member` requires a valid session token. */
type Access = 'public' | 'member';

/** The one file of a `multipart/form-data` request. */
export interface Upload {
  field: string;
  maxBytes: number;
}

/** A 200 response whose body the handler writes itself, such as a stream. */
interface RawResponse {
  contentType: string;
  schema: z.ZodType;
}

/** A schema is a 200 response with JSON, and `null` is a 204. */
type ResponseDefinition = z.ZodType | RawResponse | null;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

type HandlerResult<Definition> = Definition extends z.ZodType ? z.output<Definition> : void;

interface HandlerInput<RouteAccess, Params, Query, Body, RouteUpload> {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  file: RouteUpload extends Upload ? Buffer : undefined;
  userId: RouteAccess extends 'member' ? string : undefined;
  request: Request;
  response: Response;
}

export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject | undefined = z.ZodObject | undefined,
  Query extends z.ZodObject | undefined = z.ZodObject | undefined,
  Body extends z.ZodType | undefined = z.ZodType | undefined,
  RouteUpload extends Upload | undefined = Upload | undefined,
  RouteResponse extends ResponseDefinition = ResponseDefinition,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax: `/records/{type}/{id}`. */
  path: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  /** The JSON body or, with `upload`, the text fields of the form. */
  body?: Body;
  maxBodyBytes?: number;
  upload?: RouteUpload;
  response: RouteResponse;
  /** The statuses that the handler throws, beyond those of authentication and validation. */
  problems?: number[];
  /** Returns the resource's version. A matching `If-None-Match` gets a 304 without `handle`. */
  getEtag?(dependencies: Dependencies): Promise<string>;
  handle(
    input: HandlerInput<RouteAccess, Params, Query, Body, RouteUpload>,
    dependencies: Dependencies,
  ): Promise<HandlerResult<RouteResponse>>;
}

/** Declares a route once for the router, the handler's types and the OpenAPI document. */
export function defineRoute<
  RouteAccess extends Access,
  RouteResponse extends ResponseDefinition,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  RouteUpload extends Upload | undefined = undefined,
>(route: Route<RouteAccess, Params, Query, Body, RouteUpload, RouteResponse>): Route {
  return route;
}
