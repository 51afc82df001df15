import { EditRejectedError } from '@duru/core/edits/rejection';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { UnknownCityError } from '../catalogue/catalogue';
import { logger } from '../logging/logger';
import { ApiError } from './api-error';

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
  logger.error(error instanceof Error ? error.stack : error);
  return new ApiError('internal_error', 'The server failed to handle the request');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const { status, code, message, details } = toApiError(error);
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    void reply
      .status(status)
      .type('application/json')
      .send({ code, message, ...details });
  }
}
