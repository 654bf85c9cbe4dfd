import type { ErrorResponse } from '@coach/domain/apiError';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { isDatabaseUnavailable } from '../database/errors.ts';
import { ApiError } from './apiError.ts';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error))
    return new ApiError('database_unavailable', 'The database is unavailable');
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'Unexpected server error');
}

/** Logs a server fault, and sets the status and headers of `reply` for `error`. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ApiError {
  const apiError = convertToApiError(error);
  const { retryAfterSeconds } = apiError.details;
  if (apiError.statusCode >= 500) reply.log.error({ err: error, errorCode: apiError.code }, 'Request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(apiError.statusCode);
  return apiError;
}

export function sendErrorResponse(error: FastifyError, reply: FastifyReply): void {
  const { code, message, details } = prepareErrorReply(error, reply);
  reply.send({ error: { code, message, ...details } } satisfies ErrorResponse);
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError>((error, _request, reply) => sendErrorResponse(error, reply));
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
}
