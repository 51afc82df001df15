import { Module } from '@nestjs/common';

import { AccountDataModule } from '../accounts/account-data.module';
import { AccountsModule } from '../accounts/accounts.module';
import { LiveModule } from '../live/live.module';
import { PlansModule } from '../plans/plans.module';
import { RecoveryCodesRepository } from './recovery-codes.repository';
import { RecoveryCodesService } from './recovery-codes.service';
import { RecoveryController } from './recovery.controller';
import { RecoveryRepository } from './recovery.repository';
import { RecoveryService } from './recovery.service';

@Module({
  imports: [AccountDataModule, AccountsModule, LiveModule, PlansModule],
  controllers: [RecoveryController],
  providers: [RecoveryCodesRepository, RecoveryCodesService, RecoveryRepository, RecoveryService],
})
export class RecoveryModule {}
