import { ApiError } from '@sconce/core/api';
import type { ErrorReply } from '@sconce/core/api';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply } from 'fastify';
import type { Logger } from 'pino';

const MAX_REPORTED_ISSUES = 5;

/** A query error's own message lists the query's parameters, so only its cause is logged. */
export function logError(logger: Logger, error: unknown, message: string): void {
  logger.error({ err: error instanceof DrizzleQueryError ? error.cause : error }, message);
}

function convertToApiError(error: FastifyError): ApiError | undefined {
  if (error.validation) {
    const issues = error.validation
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ instancePath, message }) => {
        const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
        return `${field}: ${message}`;
      });
    return new ApiError(400, 'invalid_request', issues.join(' '));
  }
  if (error.statusCode === 413)
    return new ApiError(413, 'too_large', 'body: A request can be up to 256 kB.');
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  return undefined;
}

export function sendError(
  logger: Logger,
  error: FastifyError | ApiError,
  reply: FastifyReply,
): void {
  const apiError = error instanceof ApiError ? error : convertToApiError(error);
  if (!apiError) logError(logger, error, 'request failed');
  const { status, code, message, serverTime } =
    apiError ?? new ApiError(500, 'server_error', 'The server had a problem. Try again.');
  void reply.code(status).send({ error: code, message, serverTime } satisfies ErrorReply);
}
