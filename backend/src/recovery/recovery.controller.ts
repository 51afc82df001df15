import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import {
  recoverAccount,
  sendRecoveryCode,
  verifyEmail,
  type Verification,
} from '@duru/core/api/recovery';
import { Body, Controller, Headers } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { parseBearerToken } from '../accounts/tokens';
import { Route } from '../http/route.decorator';
import { RecoveryCodesService } from './recovery-codes.service';
import { RecoveryService } from './recovery.service';

@Controller()
export class RecoveryController {
  constructor(
    private readonly codes: RecoveryCodesService,
    private readonly recovery: RecoveryService,
  ) {}

  @Route(sendRecoveryCode)
  sendRecoveryCode(
    @Body({ schema: sendRecoveryCode.body }) { email, language }: BodyOf<typeof sendRecoveryCode>,
  ): Promise<void> {
    return this.codes.sendCode(email, language);
  }

  @Route(verifyEmail)
  verifyEmail(
    @CurrentCaller() { accountId }: Caller,
    @Headers('authorization') authorization: string,
    @Body({ schema: verifyEmail.body }) verification: Verification,
  ): Promise<ResponseOf<typeof verifyEmail>> {
    const token = parseBearerToken(authorization);
    return this.recovery.verifyEmail({ accountId, token }, verification);
  }

  @Route(recoverAccount)
  recoverAccount(
    @Body({ schema: recoverAccount.body }) verification: Verification,
  ): Promise<ResponseOf<typeof recoverAccount>> {
    return this.recovery.recoverAccount(verification);
  }
}
