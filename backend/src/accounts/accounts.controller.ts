import { createAccount, getMe } from '@duru/core/api/accounts';
import type { ResponseOf } from '@duru/core/api/endpoint';
import { Controller } from '@nestjs/common';

import { Route } from '../http/route.decorator';
import { PacksService } from '../packs/packs.service';
import { AccountsService } from './accounts.service';
import { CurrentCaller, type Caller } from './caller';

@Controller()
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly packs: PacksService,
  ) {}

  @Route(createAccount)
  createAccount(): Promise<ResponseOf<typeof createAccount>> {
    return this.accounts.createAccount();
  }

  @Route(getMe)
  async getMe(@CurrentCaller() { accountId }: Caller): Promise<ResponseOf<typeof getMe>> {
    return {
      account: await this.accounts.getAccount(accountId),
      packs: await this.packs.listActivePacks(accountId),
    };
  }
}
