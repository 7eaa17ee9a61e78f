import {
  errorBodySchema,
  fillPath,
  healthSchema,
  KEY_HEADER,
  listStateSchema,
  publicationSchema,
  reservationSchema,
  ROUTES,
} from '@seating-planner/contract';
import type { z } from 'zod';

import { failure, type GiftShareApi, type Outcome, success } from './api';

const TIMEOUT_MS = 10_000;

interface Request {
  params?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: unknown;
}

/** Only an answer in the contract's shape counts: a hotspot's 200 or a proxy's 404 says nothing of a list. */
async function readAnswer<Value>(response: Response, schema: z.ZodType<Value>): Promise<Outcome<Value>> {
  const json: unknown = await response.json();
  return response.ok ? success(schema.parse(json)) : failure(errorBodySchema.parse(json).error.code);
}

export function createHttpApi(serverUrl: string, timeoutMs: number = TIMEOUT_MS): GiftShareApi {
  function call<Value>(
    route: keyof typeof ROUTES,
    schema: z.ZodType<Value>,
    { params = {}, query, headers, body }: Request,
  ): Promise<Outcome<Value>> {
    const { method, path } = ROUTES[route];
    const controller = new AbortController();
    return new Promise((settle) => {
      const timer = setTimeout(() => {
        settle(failure('timeout'));
        controller.abort();
      }, timeoutMs);
      fetch(serverUrl + fillPath(path, params) + (query ? `?${new URLSearchParams(query)}` : ''), {
        method,
        headers: { ...headers, ...(body ? { 'Content-Type': 'application/json' } : {}) },
        body: body ? JSON.stringify(body) : undefined,
        credentials: 'omit',
        // The page's address holds the event's id.
        referrerPolicy: 'no-referrer',
        signal: controller.signal,
      })
        .then((response) => readAnswer(response, schema))
        .then(settle, () => settle(failure('unreachable')))
        .finally(() => clearTimeout(timer));
    });
  }

  const asOwner = (id: string, secret: string): Request => ({
    params: { id },
    headers: { Authorization: `Bearer ${secret}` },
  });

  return {
    publish: (list, key) =>
      call('publish', publicationSchema, { headers: { [KEY_HEADER]: key }, body: { ...list, once: true } }),
    fetch: (id) => call('fetch', listStateSchema, { params: { id } }),
    update: (id, secret, body) => call('update', listStateSchema, { ...asOwner(id, secret), body }),
    unshare: (id, secret, ifVersion) =>
      call('unshare', listStateSchema, {
        ...asOwner(id, secret),
        query: ifVersion ? { ifVersion } : undefined,
      }),
    reserve: (id, remoteId) => call('reserve', reservationSchema, { params: { id, remoteId } }),
    free: (id, secret, remoteId, timesFreed) =>
      call('free', listStateSchema, {
        ...asOwner(id, secret),
        params: { id, remoteId },
        query: { timesFreed: `${timesFreed}` },
      }),
    health: () => call('health', healthSchema, {}),
  };
}
