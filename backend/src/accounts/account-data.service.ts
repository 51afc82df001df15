import type { AccountExport } from '@duru/core/api/accounts';
import { Injectable } from '@nestjs/common';

import { Clock } from '../clock';
import { LivePublisher } from '../live/live-publisher';
import { AccountDataRepository } from './account-data.repository';
import { AccountsService } from './accounts.service';
import type { Caller } from './caller';

@Injectable()
export class AccountDataService {
  constructor(
    private readonly repository: AccountDataRepository,
    private readonly accounts: AccountsService,
    private readonly live: LivePublisher,
    private readonly clock: Clock,
  ) {}

  async exportAccount(caller: Caller): Promise<AccountExport> {
    return {
      exportedAt: this.clock.getNow().toISOString(),
      account: await this.accounts.getAccount(caller.accountId),
      records: await this.repository.readRecords(caller),
    };
  }

  async deleteAccount(accountId: string): Promise<void> {
    const companionIds = await this.repository.listCompanionIds(accountId);
    await this.repository.deleteAccount(accountId);
    [accountId, ...companionIds].forEach(id => this.live.disconnectAccount(id));
  }
}
