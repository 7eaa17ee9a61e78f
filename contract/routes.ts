/** Every call of the gift API. The server mounts these and the app's client fills them in. */
export const ROUTES = {
  publish: { method: 'POST', path: '/v1/lists' },
  fetch: { method: 'GET', path: '/v1/lists/:id' },
  update: { method: 'PUT', path: '/v1/lists/:id' },
  unshare: { method: 'DELETE', path: '/v1/lists/:id' },
  reserve: { method: 'POST', path: '/v1/lists/:id/gifts/:remoteId/reservation' },
  free: { method: 'DELETE', path: '/v1/lists/:id/gifts/:remoteId/reservation' },
  health: { method: 'GET', path: '/v1/health' },
} as const;

/** The page that guests open. */
export const LIST_PAGE = '/l/:id';

/** Publishing or reserving twice under one key does it once, so a call whose answer was lost can be repeated. */
export const KEY_HEADER = 'Idempotency-Key';

export const fillPath = (path: string, params: Record<string, string>): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]));
