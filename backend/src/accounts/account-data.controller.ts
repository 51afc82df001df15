import { deleteAccount, exportAccount, type AccountExport } from '@duru/core/api/accounts';
import { Controller } from '@nestjs/common';

import { Route } from '../http/route.decorator';
import { AccountDataService } from './account-data.service';
import { CurrentCaller, type Caller } from './caller';

@Controller()
export class AccountDataController {
  constructor(private readonly accountData: AccountDataService) {}

  @Route(exportAccount)
  exportAccount(@CurrentCaller() caller: Caller): Promise<AccountExport> {
    return this.accountData.exportAccount(caller);
  }

  @Route(deleteAccount)
  deleteAccount(@CurrentCaller() { accountId }: Caller): Promise<void> {
    return this.accountData.deleteAccount(accountId);
  }
}
