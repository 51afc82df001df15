import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { PacksModule } from '../packs/packs.module';
import { RateLimitGuard } from '../rate-limits/rate-limit.guard';
import { AccountsController } from './accounts.controller';
import { AccountsRepository } from './accounts.repository';
import { AccountsService } from './accounts.service';
import { AuthGuard } from './auth.guard';

@Module({
  imports: [PacksModule],
  controllers: [AccountsController],
  providers: [
    AccountsRepository,
    AccountsService,
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
  exports: [AccountsService],
})
export class AccountsModule {}
