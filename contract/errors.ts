import { z } from 'zod';

export const ERROR_STATUS = {
  invalid_request: 400,
  wrong_secret: 403,
  list_not_found: 404,
  gift_not_found: 404,
  route_not_found: 404,
  already_reserved: 409,
  list_changed: 409,
  body_too_large: 413,
  too_many_requests: 429,
  daily_limit_reached: 429,
  server_fault: 500,
  server_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every refusal. */
export const errorBodySchema = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});

export type ErrorBody = z.output<typeof errorBodySchema>;
