import {
  type ErrorBody,
  fillPath,
  LIST_LIMITS,
  LIST_PAGE,
  type Publication,
  PUBLISH_KEY_HEADER,
  publishKeySchema,
  type Reservation,
  ROUTES,
  type SharedList,
  sharedListSchema,
} from '@seating-planner/contract';
import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';

import { ApiError, toApiError } from './apiError';
import { limitBody } from './bodyLimit';
import type { ListStore } from './listStore';
import type { Limiters } from './rateLimit';
import { deriveListKeys, type ListKeys, randomToken } from './tokens';

const limitList = limitBody(LIST_LIMITS.bodyBytes);

async function readList(c: Context): Promise<SharedList> {
  const json = await c.req.json().catch(() => {
    throw new ApiError('invalid_request', 'The body is not JSON.');
  });
  const { data, error } = sharedListSchema.safeParse(json);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new ApiError('invalid_request', `${z.core.toDotPath(path) || 'body'}: ${message}`);
}

function readPublishKey(c: Context): string {
  const { data } = publishKeySchema.safeParse(c.req.header(PUBLISH_KEY_HEADER) ?? randomToken());
  if (data) return data;
  throw new ApiError('invalid_request', `${PUBLISH_KEY_HEADER} must be 32 to 128 random letters and digits.`);
}

const presentedKeys = (c: Context, id: string): ListKeys => ({
  id,
  secret: /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '',
});

export function createApi(store: ListStore, limit: Limiters, publicUrl: string | undefined): Hono {
  const { publish, fetch, update, unshare, reserve } = ROUTES;
  const api = new Hono();

  // Open to every origin: there are no cookies, so a page gains nothing that its author lacks.
  api.use('/v1/*', cors({ exposeHeaders: ['Retry-After'], maxAge: 7_200 }), (c, next) => {
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    return next();
  });

  api.on(publish.method, publish.path, limit.publish, limitList, async (c) => {
    const keys = deriveListKeys(readPublishKey(c));
    store.publish(keys, await readList(c));
    const url = (publicUrl ?? new URL(c.req.url).origin) + fillPath(LIST_PAGE, { id: keys.id });
    return c.json({ remoteListId: keys.id, editSecret: keys.secret, url } satisfies Publication, 201);
  });

  api.on(fetch.method, fetch.path, limit.read, (c) => c.json(store.read(c.req.param('id'))));

  api.on(update.method, update.path, limit.edit, limitList, async (c) =>
    c.json(store.update(presentedKeys(c, c.req.param('id')), await readList(c))),
  );

  api.on(unshare.method, unshare.path, limit.edit, (c) =>
    c.json(store.remove(presentedKeys(c, c.req.param('id')))),
  );

  api.on(reserve.method, reserve.path, limit.reserve, (c) => {
    store.reserve(c.req.param('id'), c.req.param('remoteId'));
    return c.json({ reserved: true } satisfies Reservation, 201);
  });

  api.all('/v1/*', () => {
    throw new ApiError('route_not_found');
  });

  return api.onError((error, c) => {
    const { code, message, status } = toApiError(error);
    return c.json({ error: { code, message } } satisfies ErrorBody, status);
  });
}
