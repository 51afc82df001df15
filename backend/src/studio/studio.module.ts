import { Module } from '@nestjs/common';

import { LegsModule } from '../legs/legs.module';
import { StudioController } from './studio.controller';

@Module({ imports: [LegsModule], controllers: [StudioController] })
export class StudioModule {}
