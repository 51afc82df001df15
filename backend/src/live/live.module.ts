import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module';
import { TripsModule } from '../trips/trips.module';
import { LiveListener } from './live-listener';
import { LivePublisher } from './live-publisher';
import { LiveGateway } from './live.gateway';
import { SocketRegistry } from './socket-registry';

@Module({
  imports: [AccountsModule, TripsModule],
  providers: [LiveGateway, LiveListener, LivePublisher, SocketRegistry],
  exports: [LivePublisher],
})
export class LiveModule {}
