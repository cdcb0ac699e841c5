import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { RecordChange, RecordType, StoredRecord, SyncRecord } from '@/domain/records';

export const USER_ID = '7b0f5c1e-3d52-4c0b-9a55-0d6f6f1f2a10';
export const TOKEN = 'session-token';
export const SIGN_IN_CODE = '481516';

/** Thrown by a handler to answer with problem details. */
export class FakeProblem {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {}
}

/* eslint-disable @typescript-eslint/no-explicit-any -- each handler knows its own request shape */
type Handler = (request: { body: any; query: any; path: Record<string, string> }) => unknown;
/* eslint-enable @typescript-eslint/no-explicit-any */

/** An in-memory server for one member, reached through an axios adapter. */
export class FakeServer {
  /** `METHOD /path` of each request that arrived. */
  readonly requests: string[] = [];
  account = {
    userId: USER_ID,
    email: 'member@example.com',
    premiumUntil: null as string | null,
    coachMessagesRemaining: 10 as number | null,
    photoScansRemaining: 3 as number | null,
  };
  generation = 'first';
  private readonly handlers = new Map<string, Handler>();
  private readonly rows = new Map<string, { record: SyncRecord; version: number }>();
  private version = 0;

  constructor() {
    this.setHandler('POST /auth/code', () => undefined);
    this.setHandler('POST /auth/sign-out', () => undefined);
    this.setHandler('POST /auth/verify', ({ body }) => {
      if (body.code !== SIGN_IN_CODE) throw new FakeProblem(400, 'invalid_code');
      return { token: TOKEN, userId: USER_ID };
    });
    this.setHandler('GET /auth/providers', () => ({ apple: false, google: false }));
    this.setHandler('GET /account', () => this.account);
    this.setHandler('POST /records/batch', ({ body }) => ({
      results: body.records.map((record: SyncRecord) => ({
        status: 'stored',
        record: this.putRecord(record),
      })),
    }));
    this.setHandler('GET /records/:type/:id', ({ path }) => {
      const row = this.rows.get(`${path.type}/${path.id}`);
      if (!row) throw new FakeProblem(404, 'not_found');
      return row.record;
    });
    this.setHandler('GET /sync', ({ query }) => ({
      records: [...this.rows.values()]
        .filter((row) => row.version > query.since)
        .map((row) => row.record),
      cursor: this.version,
      hasMore: false,
      generation: this.generation,
    }));
  }

  /** Sets the handler of a route such as `GET /food/barcode/:code`. Returns the previous one. */
  setHandler(route: string, handler: Handler) {
    const previousHandler = this.handlers.get(route);
    this.handlers.set(route, handler);
    return previousHandler!;
  }

  addRecords(changes: RecordChange[], updatedAt = '2020-01-01T00:00:00.000Z') {
    for (const change of changes) this.putRecord({ ...change, updatedAt });
  }

  listRecords<T extends RecordType>(type: T) {
    return [...this.rows.values()]
      .map((row) => row.record)
      .filter((record) => record.type === type && record.data !== null) as StoredRecord<T>[];
  }

  deleteAllRecords() {
    this.rows.clear();
  }

  createAdapter(isReachable: () => boolean): AxiosAdapter {
    return async (config) => {
      if (!isReachable()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const response = { status: 200, statusText: '', headers: {}, config };
      try {
        return { ...response, data: JSON.stringify(await this.handleRequest(config)) };
      } catch (error) {
        if (!(error instanceof FakeProblem)) throw error;
        const problem = {
          ...response,
          status: error.status,
          data: { code: error.code, detail: error.code },
        };
        throw new AxiosError(error.code, undefined, config, undefined, problem);
      }
    };
  }

  private handleRequest({ method, url, data, params }: InternalAxiosRequestConfig) {
    const requestLine = `${method!.toUpperCase()} ${url}`;
    this.requests.push(requestLine);
    for (const [route, handler] of this.handlers) {
      const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
      if (!match) continue;
      const body = typeof data === 'string' ? JSON.parse(data) : data;
      return handler({ body, query: params, path: { ...match.groups } });
    }
    throw new FakeProblem(404, 'not_found');
  }

  private putRecord(record: SyncRecord) {
    const key = `${record.type}/${record.id}`;
    const storedRecord = this.rows.get(key)?.record;
    if (storedRecord && storedRecord.updatedAt >= record.updatedAt) return storedRecord;
    this.rows.set(key, { record, version: ++this.version });
    return record;
  }
}
