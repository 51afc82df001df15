import { StandardSchemaValidationPipe } from '@nestjs/common';

import { ApiError } from './api-error';

const MAX_REPORTED_ISSUES = 5;
/** The keys of a record are the client's own text. */
const MAX_PATH_LENGTH = 120;

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: issues => {
      const messages = issues.slice(0, MAX_REPORTED_ISSUES).map(({ path = [], message }) => {
        const keys = path.map(segment =>
          String(typeof segment === 'object' ? segment.key : segment),
        );
        return `${keys.join('.').slice(0, MAX_PATH_LENGTH) || 'request'}: ${message}`;
      });
      return new ApiError('bad_request', messages.join('; '));
    },
  });
}
