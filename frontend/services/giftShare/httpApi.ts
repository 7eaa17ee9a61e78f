import {
  errorBodySchema,
  fillPath,
  publicationSchema,
  PUBLISH_KEY_HEADER,
  reservationSchema,
  ROUTES,
  sharedListSchema,
} from '@seating-planner/contract';
import type { z } from 'zod';

import { failure, type GiftShareApi, type Outcome, success } from './api';

const TIMEOUT_MS = 10_000;

interface Request {
  params?: Record<string, string>;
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
    { params = {}, headers, body }: Request,
  ): Promise<Outcome<Value>> {
    const { method, path } = ROUTES[route];
    const controller = new AbortController();
    return new Promise((settle) => {
      const timer = setTimeout(() => {
        settle(failure('timeout'));
        controller.abort();
      }, timeoutMs);
      fetch(serverUrl + fillPath(path, params), {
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
    publish: (body, key) =>
      call('publish', publicationSchema, { headers: { [PUBLISH_KEY_HEADER]: key }, body }),
    fetch: (id) => call('fetch', sharedListSchema, { params: { id } }),
    update: (id, secret, body) => call('update', sharedListSchema, { ...asOwner(id, secret), body }),
    unshare: (id, secret) => call('unshare', sharedListSchema, asOwner(id, secret)),
    reserve: (id, remoteId) => call('reserve', reservationSchema, { params: { id, remoteId } }),
  };
}
