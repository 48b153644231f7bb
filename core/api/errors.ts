import { z } from 'zod';

export const errorReplySchema = z.object({
  error: z.string(),
  message: z.string(),
  /** Present when `error` is `future_timestamp`. */
  serverTime: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** A refusal by the server. The server throws it to send the reply, and clients rethrow it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly serverTime?: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** The server gave no usable reply. The request may or may not have taken effect. */
export class ServerUnreachableError extends Error {
  constructor() {
    super('The server did not reply');
    this.name = 'ServerUnreachableError';
  }
}

export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', 'That doesn’t exist, or isn’t part of your account.');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function createAccountDeletedError(): ApiError {
  return new ApiError(401, 'account_deleted', 'This account was deleted.');
}

export function createWrongCredentialsError(): ApiError {
  return new ApiError(401, 'wrong_credentials', 'That email and password don’t match.');
}

export function isAccountDeleted(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'account_deleted';
}

export function isSessionRevoked(error: unknown): boolean {
  return (error instanceof ApiError && error.code === 'unauthorized') || isAccountDeleted(error);
}
