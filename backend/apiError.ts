import { ERROR_STATUS, type ErrorCode } from '@seating-planner/contract';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is not valid.',
  wrong_secret: "The bearer token is not this list's edit secret, or this reservation's key.",
  list_not_found: 'There is no such list. It may have been unshared.',
  gift_not_found: 'This list has no such gift.',
  route_not_found: 'There is no such route.',
  already_reserved: 'This gift is already reserved.',
  list_changed: 'The list has changed since that version. Fetch it and try again.',
  body_too_large: 'The body is too large.',
  too_many_requests: 'Too many requests. Retry-After says when to try again.',
  daily_limit_reached:
    'This address has added all the data that it may today. Retry-After says when to try again.',
  server_fault: 'Something went wrong on the server.',
  server_full: 'The server has no room for new data. Lists can still be read, reserved from and unshared.',
};

export class ApiError extends Error {
  readonly status: (typeof ERROR_STATUS)[ErrorCode];

  constructor(
    readonly code: ErrorCode,
    message: string = MESSAGES[code],
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
  }
}

/** An unexpected error is logged, with nothing about its request, and stays opaque to the caller. */
export function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  console.error(error);
  return new ApiError('server_fault');
}
