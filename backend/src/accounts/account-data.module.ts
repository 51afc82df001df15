import { Module } from '@nestjs/common';

import { LiveModule } from '../live/live.module';
import { AccountDataController } from './account-data.controller';
import { AccountDataRepository } from './account-data.repository';
import { AccountDataService } from './account-data.service';
import { AccountsModule } from './accounts.module';

/** Separate from `AccountsModule`, which `LiveModule` imports. */
@Module({
  imports: [AccountsModule, LiveModule],
  controllers: [AccountDataController],
  providers: [AccountDataRepository, AccountDataService],
  exports: [AccountDataRepository],
})
export class AccountDataModule {}
