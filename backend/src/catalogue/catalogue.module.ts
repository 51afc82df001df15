import { Module } from '@nestjs/common';

import { TransitModule } from '../transit/transit.module';
import { CatalogueController } from './catalogue.controller';
import { ImportedPlacesSync } from './imported-places-sync';
import { ImportedPlacesRepository } from './imported-places.repository';

@Module({
  imports: [TransitModule],
  controllers: [CatalogueController],
  providers: [ImportedPlacesRepository, ImportedPlacesSync],
})
export class CatalogueModule {}
