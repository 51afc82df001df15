import type { AccountExport } from '@duru/core/api/accounts';
import { Injectable } from '@nestjs/common';

import { Clock } from '../clock';
import { LivePublisher } from '../live/live-publisher';
import { AccountDataRepository } from './account-data.repository';
import { AccountsService } from './accounts.service';
import type { Caller } from './caller';

@Injectable()
export class AccountDataService {
  private exportQueue = Promise.resolve();

  constructor(
    private readonly repository: AccountDataRepository,
    private readonly accounts: AccountsService,
    private readonly live: LivePublisher,
    private readonly clock: Clock,
  ) {}

  /** One at a time: exporting an account at the trip limit can take hundreds of megabytes. */
  exportAccount(caller: Caller): Promise<AccountExport> {
    const result = this.exportQueue.then(async () => ({
      exportedAt: this.clock.getNow().toISOString(),
      account: await this.accounts.getAccount(caller.accountId),
      records: await this.repository.readRecords(caller),
    }));
    this.exportQueue = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  async deleteAccount(accountId: string): Promise<void> {
    const companionIds = await this.repository.listCompanionIds(accountId);
    await this.repository.deleteAccount(accountId);
    [accountId, ...companionIds].forEach(id => this.live.disconnectAccount(id));
  }
}
