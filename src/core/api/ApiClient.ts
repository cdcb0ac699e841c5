import {
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  create,
  isAxiosError,
} from 'axios';

import type { paths } from '@/constants/generated/api';

import type { Services } from '../services/services';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Parameters<Operation, Location extends string> = Operation extends {
  parameters: { [Key in Location]?: infer Values };
}
  ? Values
  : never;

type RequestBody<Operation> = Operation extends {
  requestBody?: { content: { 'application/json': infer Body } };
}
  ? Body
  : FormData;

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : void;

interface RequestOptions<Operation> {
  path?: Parameters<Operation, 'path'>;
  query?: Parameters<Operation, 'query'>;
  body?: RequestBody<Operation>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface Credentials {
  token: string;
  onUnauthorized: (error: ApiError) => void;
}

function toApiError({ response }: AxiosError<{ code?: string; detail?: string }>): ApiError {
  if (!response) return new ApiError(null, 'no_response', 'The server did not respond');
  return new ApiError(
    response.status,
    response.data?.code ?? 'http_error',
    response.data?.detail ?? `The server responded with status ${response.status}`,
    Number(response.headers['retry-after']) || null,
  );
}

/** Calls the routes of `server/openapi.json` by their templates. Rejects with `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(
    { apiUrl, httpAdapter }: Pick<Services, 'apiUrl' | 'httpAdapter'>,
    private readonly credentials?: Credentials,
  ) {
    this.http = create({
      baseURL: apiUrl,
      adapter: httpAdapter,
      headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    });
  }

  async request<M extends Method, P extends PathWith<M>>(
    method: M,
    pathTemplate: P,
    options: RequestOptions<paths[P][M]> = {},
  ): Promise<ResponseBody<paths[P][M]>> {
    const pathValues = options.path as Record<string, string>;
    const response = await this.send({
      method,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(pathValues[name]!)),
      params: options.query,
      data: options.body,
      headers: options.headers,
      signal: options.signal,
      timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    });
    return response.data;
  }

  /** A conditional GET. Resolves to null if the resource still has the version `etag`. */
  async getIfModified<P extends PathWith<'get'>>(
    path: P,
    etag: string | null | undefined,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<{ body: ResponseBody<paths[P]['get']>; etag: string | null } | null> {
    const { status, data, headers } = await this.send({
      url: path,
      headers: etag ? { 'If-None-Match': etag } : {},
      timeout: timeoutMs,
      validateStatus: (code) => code === 200 || code === 304,
    });
    return status === 304 ? null : { body: data, etag: headers.etag ?? null };
  }

  private async send(config: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await this.http.request(config);
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const apiError = toApiError(error);
      if (apiError.status === 401) this.credentials?.onUnauthorized(apiError);
      throw apiError;
    }
  }
}
