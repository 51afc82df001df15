import { Module } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { IntercityRouter } from './intercity-router';
import { LegsController } from './legs.controller';

@Module({
  controllers: [LegsController],
  providers: [
    {
      provide: IntercityRouter,
      inject: [Catalogue],
      useFactory: (catalogue: Catalogue) => new IntercityRouter(catalogue.tables.connections),
    },
  ],
  exports: [IntercityRouter],
})
export class LegsModule {}
