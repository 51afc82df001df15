import type { LoggerService } from '@nestjs/common';
import { pino } from 'pino';

/** Never pass it a URL, header or body: those hold tokens, codes and share links. */
export const logger = pino();

export const nestLogger: LoggerService = {
  log: (message: unknown) => logger.debug(message),
  warn: (message: unknown) => logger.warn(message),
  error: (message: unknown) => logger.error(message),
};
