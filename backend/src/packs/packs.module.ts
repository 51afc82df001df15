import { Module } from '@nestjs/common';

import { PacksController } from './packs.controller';
import { PacksRepository } from './packs.repository';
import { PacksService } from './packs.service';

@Module({
  controllers: [PacksController],
  providers: [PacksRepository, PacksService],
  exports: [PacksService],
})
export class PacksModule {}
