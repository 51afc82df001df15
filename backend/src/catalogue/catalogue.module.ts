import { Module } from '@nestjs/common';

import { TransitModule } from '../transit/transit.module';
import { CatalogueController } from './catalogue.controller';

@Module({ imports: [TransitModule], controllers: [CatalogueController] })
export class CatalogueModule {}
