import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { ErrorCode } from '@seating-planner/contract';
import type { Context, MiddlewareHandler } from 'hono';

import { ApiError } from './apiError';
import { digest, randomToken } from './tokens';

export interface Allowance {
  requests: number;
  seconds: number;
}

export type Allowances = Record<'read' | 'reserve' | 'edit' | 'publish', Allowance>;
export interface Limiters extends Record<keyof Allowances, MiddlewareHandler> {
  /** Counts bytes that the caller is about to add, or refuses them. */
  addBytes(c: Context, bytes: number): void;
}

/** For one address. 200 guests on a venue's network can each load 20 pages and reserve 5 gifts a minute. */
export const ALLOWANCES: Allowances = {
  read: { requests: 4_000, seconds: 60 },
  reserve: { requests: 1_000, seconds: 60 },
  edit: { requests: 300, seconds: 60 },
  publish: { requests: 200, seconds: 3_600 },
};

const DAY_SECONDS = 86_400;

/** A household has a whole /64 of IPv6 addresses to choose from, so that counts as one. */
export function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head, tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}

function callerAddress(c: Context, trustProxy: boolean): string {
  // The proxy appends the address that it saw. Anything before that is the caller's own claim.
  const forwarded = trustProxy ? c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() : undefined;
  return networkOf(forwarded ?? getConnInfo(c).remote.address ?? '');
}

export function createLimiters(allowances: Allowances, dailyBytes: number, trustProxy: boolean): Limiters {
  /** Counts in memory, under a salted hash of the address. Each window starts with a new salt. */
  function meter(most: number, seconds: number, refusal: ErrorCode): (c: Context, amount: number) => void {
    let window = { endsAt: 0, salt: '', counts: new Map<string, number>() };
    return (c, amount) => {
      const now = Date.now();
      if (now >= window.endsAt)
        window = { endsAt: now + seconds * 1000, salt: randomToken(), counts: new Map() };
      const caller = digest(window.salt + callerAddress(c, trustProxy)).toString('base64');
      const count = (window.counts.get(caller) ?? 0) + amount;
      if (count <= most) return void window.counts.set(caller, count);
      c.header('Retry-After', String(Math.ceil((window.endsAt - now) / 1000)));
      throw new ApiError(refusal);
    };
  }

  function limiter({ requests, seconds }: Allowance): MiddlewareHandler {
    const add = meter(requests, seconds, 'too_many_requests');
    return (c, next) => {
      add(c, 1);
      return next();
    };
  }

  return {
    read: limiter(allowances.read),
    reserve: limiter(allowances.reserve),
    edit: limiter(allowances.edit),
    publish: limiter(allowances.publish),
    addBytes: meter(dailyBytes, DAY_SECONDS, 'daily_limit_reached'),
  };
}
