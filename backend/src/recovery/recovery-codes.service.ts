import { hash, randomInt } from 'node:crypto';

import { RECOVERY_CODE } from '@duru/core/api/recovery';
import type { Language } from '@duru/core/language';
import { Inject, Injectable } from '@nestjs/common';

import { Clock } from '../clock';
import { ApiError } from '../http/api-error';
import { logger } from '../logging/logger';
import { Mailer } from '../mail/mailer';
import { createCodeMail } from './code-mail';
import { RecoveryCodesRepository, type HashedCode } from './recovery-codes.repository';

function createCode(): string {
  const { digitCount } = RECOVERY_CODE;
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

function hashCode(email: string, code: string): HashedCode {
  return {
    emailHash: hash('sha256', email, 'buffer'),
    codeHash: hash('sha256', `${email} ${code}`, 'buffer'),
  };
}

/** Never reads accounts, so neither its answers nor its timing reveal whether an address is known. */
@Injectable()
export class RecoveryCodesService {
  constructor(
    private readonly repository: RecoveryCodesRepository,
    private readonly clock: Clock,
    @Inject(Mailer) private readonly mailer: Mailer | null,
  ) {}

  async sendCode(email: string, language: Language): Promise<void> {
    if (!this.mailer) {
      throw new ApiError(
        'unavailable',
        'This server sends no mail: SMTP_URL or MAIL_FROM is not set',
      );
    }
    const now = this.clock.getNow();
    const code = createCode();
    await this.repository.purgeIdleAddresses(now);
    if (!(await this.repository.storeCode(hashCode(email, code), now))) {
      throw new ApiError('rate_limited', 'Too many codes were sent to email; try again in an hour');
    }
    try {
      await this.mailer.sendMail(createCodeMail(email, code, language));
    } catch (error) {
      logger.error(`sending a code failed: ${String(error).replaceAll(email, '[address]')}`);
      throw new ApiError('unavailable', 'The mail server did not accept the message');
    }
  }

  async consumeCode(email: string, code: string): Promise<void> {
    if (!(await this.repository.consumeCode(hashCode(email, code), this.clock.getNow()))) {
      throw new ApiError('invalid_code', 'code is wrong, expired, already used or out of attempts');
    }
  }
}
