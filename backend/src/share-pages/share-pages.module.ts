import { Module } from '@nestjs/common';

import { SharingModule } from '../sharing/sharing.module';
import { SharePagesController } from './share-pages.controller';
import { SharePagesService } from './share-pages.service';

@Module({
  imports: [SharingModule],
  controllers: [SharePagesController],
  providers: [SharePagesService],
})
export class SharePagesModule {}
