import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';

import { ApiError } from './apiError';
import { digest, randomToken } from './tokens';

export interface Allowance {
  requests: number;
  seconds: number;
}

export type Allowances = Record<'read' | 'reserve' | 'edit' | 'publish', Allowance>;
export type Limiters = Record<keyof Allowances, MiddlewareHandler>;

/** For one address. 200 guests on a venue's network can each load 20 pages and reserve 5 gifts a minute. */
export const ALLOWANCES: Allowances = {
  read: { requests: 4_000, seconds: 60 },
  reserve: { requests: 1_000, seconds: 60 },
  edit: { requests: 300, seconds: 60 },
  publish: { requests: 200, seconds: 3_600 },
};

function callerAddress(c: Context, trustProxy: boolean): string {
  // The proxy appends the address that it saw. Anything before that is the caller's own claim.
  const forwarded = trustProxy ? c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() : undefined;
  return forwarded ?? getConnInfo(c).remote.address ?? '';
}

/** Counts in memory, under a salted hash of the address. Each window starts with a new salt. */
function limiter({ requests, seconds }: Allowance, trustProxy: boolean): MiddlewareHandler {
  let window = { endsAt: 0, salt: '', counts: new Map<string, number>() };
  return (c, next) => {
    const now = Date.now();
    if (now >= window.endsAt)
      window = { endsAt: now + seconds * 1000, salt: randomToken(), counts: new Map() };
    const caller = digest(window.salt + callerAddress(c, trustProxy)).toString('base64');
    const count = (window.counts.get(caller) ?? 0) + 1;
    window.counts.set(caller, count);
    if (count <= requests) return next();
    c.header('Retry-After', String(Math.ceil((window.endsAt - now) / 1000)));
    throw new ApiError('too_many_requests');
  };
}

export const createLimiters = (allowances: Allowances, trustProxy: boolean): Limiters => ({
  read: limiter(allowances.read, trustProxy),
  reserve: limiter(allowances.reserve, trustProxy),
  edit: limiter(allowances.edit, trustProxy),
  publish: limiter(allowances.publish, trustProxy),
});
