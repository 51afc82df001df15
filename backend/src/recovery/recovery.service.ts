import type { RecoveryResult, Verification } from '@duru/core/api/recovery';
import { Injectable } from '@nestjs/common';

import { AccountDataRepository } from '../accounts/account-data.repository';
import { AccountsService } from '../accounts/accounts.service';
import { createAccountGoneError } from '../accounts/caller';
import { hashToken } from '../accounts/tokens';
import { Database, type Queryable } from '../database/database';
import { LivePublisher } from '../live/live-publisher';
import { PlanRecorder } from '../plans/plan-recorder';
import { RecoveryCodesService } from './recovery-codes.service';
import { RecoveryRepository } from './recovery.repository';

interface Device {
  accountId: string;
  token: string;
}

@Injectable()
export class RecoveryService {
  constructor(
    private readonly database: Database,
    private readonly repository: RecoveryRepository,
    private readonly codes: RecoveryCodesService,
    private readonly accounts: AccountsService,
    private readonly accountData: AccountDataRepository,
    private readonly plans: PlanRecorder,
    private readonly live: LivePublisher,
  ) {}

  async verifyEmail(device: Device, verification: Verification): Promise<RecoveryResult> {
    await this.codes.consumeCode(verification.email, verification.code);
    return this.linkDevice(device, verification);
  }

  async recoverAccount(verification: Verification): Promise<RecoveryResult & { token: string }> {
    await this.codes.consumeCode(verification.email, verification.code);
    const { token, account } = await this.accounts.createAccount();
    return { token, ...(await this.linkDevice({ accountId: account.id, token }, verification)) };
  }

  /** The device keeps its token, so a lost response cannot lock it out. */
  private async linkDevice(device: Device, verification: Verification): Promise<RecoveryResult> {
    const companionIds = await this.accountData.listCompanionIds(device.accountId);
    const accountId = await this.database.runTransaction(transaction =>
      this.claimAddress(transaction, device, verification),
    );
    const isMerged = accountId !== device.accountId;
    this.live.disconnectAccount(accountId);
    if (isMerged) {
      [device.accountId, ...companionIds].forEach(id => this.live.disconnectAccount(id));
      await this.plans.recordPlans(accountId);
    }
    return {
      account: await this.accounts.getAccount(accountId),
      outcome: isMerged ? 'recovered' : 'protected',
    };
  }

  /** Returns the id of the account that has both the address and the device afterwards. */
  private async claimAddress(
    transaction: Queryable,
    device: Device,
    { email, signsOutOtherDevices }: Verification,
  ): Promise<string> {
    const accounts = await this.repository.lockAccounts(transaction, device.accountId, email);
    if (!accounts.some(account => account.id === device.accountId)) {
      throw createAccountGoneError();
    }
    const targetId = accounts.find(account => account.email === email)?.id ?? device.accountId;
    if (targetId === device.accountId) {
      await this.repository.updateEmail(transaction, targetId, email);
    } else {
      await this.accountData.mergeAccounts(transaction, targetId, device.accountId);
    }
    if (signsOutOtherDevices) {
      await this.repository.deleteOtherTokens(transaction, targetId, hashToken(device.token));
    }
    return targetId;
  }
}
