import { ApiError, ServerUnreachableError } from '@sconce/core/api';

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

export function describeError(error: unknown): string {
  if (error instanceof ServerUnreachableError)
    return 'Can’t reach the server. Check your connection and try again.';
  if (error instanceof ApiError || error instanceof UserFacingError) return error.message;
  return 'Something went wrong. Try again.';
}
