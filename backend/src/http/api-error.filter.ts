import { EditRejectedError } from '@duru/core/edits/rejection';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { UnknownCityError } from '../catalogue/catalogue';
import { DatabaseUnavailableError } from '../database/driver-errors';
import { describeError } from '../logging/describe-error';
import { logger } from '../logging/logger';
import { ApiError } from './api-error';

const OUTAGE_RETRY_SECONDS = 1;

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof EditRejectedError) {
    return new ApiError('bad_request', error.message, { reason: error.reason });
  }
  if (error instanceof UnknownCityError) {
    return new ApiError('not_found', error.message);
  }
  if (error instanceof DatabaseUnavailableError) {
    logger.warn(error.message);
    return new ApiError('unavailable', 'The database is not answering', {
      retryAfterSeconds: OUTAGE_RETRY_SECONDS,
    });
  }
  if (error instanceof HttpException && error.getStatus() < 500) {
    switch (error.getStatus()) {
      case 404:
        return new ApiError('not_found', 'No route matches this method and path');
      case 413:
        return new ApiError('too_large', error.message);
      default:
        return new ApiError('bad_request', error.message);
    }
  }
  logger.error(describeError(error));
  return new ApiError('internal_error', 'The server failed to handle the request');
}

export function sendApiError(
  reply: FastifyReply,
  { status, code, message, details }: ApiError,
): void {
  if ('retryAfterSeconds' in details) {
    void reply.header('retry-after', details.retryAfterSeconds);
  }
  void reply
    .status(status)
    .type('application/json')
    .send({ code, message, ...details });
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendApiError(host.switchToHttp().getResponse<FastifyReply>(), toApiError(error));
  }
}
