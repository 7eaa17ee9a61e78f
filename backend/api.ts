import {
  type ErrorBody,
  fillPath,
  type Health,
  KEY_HEADER,
  keySchema,
  LIST_LIMITS,
  LIST_PAGE,
  type Publication,
  publishBodySchema,
  type Reservation,
  ROUTES,
  updateBodySchema,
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

const freeQuerySchema = z.object({ timesFreed: z.string().regex(/^\d+$/).transform(Number).optional() });

function validate<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new ApiError('invalid_request', `${z.core.toDotPath(path) || 'body'}: ${message}`);
}

async function readBody<Value>(c: Context, schema: z.ZodType<Value>): Promise<Value> {
  const json = await c.req.json().catch(() => {
    throw new ApiError('invalid_request', 'The body is not JSON.');
  });
  return validate(schema, json);
}

function readKey(c: Context): string | undefined {
  const { data, error } = keySchema.optional().safeParse(c.req.header(KEY_HEADER));
  if (!error) return data;
  throw new ApiError('invalid_request', `${KEY_HEADER} must be 32 to 128 random letters and digits.`);
}

const presentedKeys = (c: Context, id: string): ListKeys => ({
  id,
  secret: /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '',
});

export function createApi(store: ListStore, limit: Limiters, publicUrl: string | undefined): Hono {
  const { publish, fetch, update, unshare, reserve, free, health } = ROUTES;
  const api = new Hono();

  // Open to every origin: there are no cookies, so a page gains nothing that its author lacks.
  api.use('/v1/*', cors({ exposeHeaders: ['Retry-After'], maxAge: 7_200 }), (c, next) => {
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    return next();
  });

  api.on(publish.method, publish.path, limit.publish, limitList, async (c) => {
    const keys = deriveListKeys(readKey(c) ?? randomToken());
    const list = store.publish(keys, await readBody(c, publishBodySchema), (bytes) =>
      limit.addBytes(c, bytes),
    );
    const url = (publicUrl ?? new URL(c.req.url).origin) + fillPath(LIST_PAGE, { id: keys.id });
    return c.json({ remoteListId: keys.id, editSecret: keys.secret, url, list } satisfies Publication, 201);
  });

  api.on(fetch.method, fetch.path, limit.read, (c) => c.json(store.read(c.req.param('id'))));

  api.on(update.method, update.path, limit.edit, limitList, async (c) => {
    const [keys, body] = [presentedKeys(c, c.req.param('id')), await readBody(c, updateBodySchema)];
    return c.json(store.update(keys, body, (bytes) => limit.addBytes(c, bytes)));
  });

  api.on(unshare.method, unshare.path, limit.edit, (c) =>
    c.json(store.remove(presentedKeys(c, c.req.param('id')), c.req.query('ifVersion'))),
  );

  api.on(reserve.method, reserve.path, limit.reserve, (c) => {
    store.reserve(c.req.param('id'), c.req.param('remoteId'), readKey(c));
    return c.json({ reserved: true } satisfies Reservation, 201);
  });

  api.on(free.method, free.path, limit.reserve, (c) => {
    const { timesFreed } = validate(freeQuerySchema, c.req.query());
    return c.json(store.free(presentedKeys(c, c.req.param('id')), c.req.param('remoteId'), timesFreed));
  });

  api.on(health.method, health.path, limit.read, (c) => c.json({ ok: true } satisfies Health));

  api.all('/v1/*', () => {
    throw new ApiError('route_not_found');
  });

  return api.onError((error, c) => {
    const { code, message, status } = toApiError(error);
    return c.json({ error: { code, message } } satisfies ErrorBody, status);
  });
}
