import { Module } from '@nestjs/common';

import { AccountDataModule } from './accounts/account-data.module';
import { AccountsModule } from './accounts/accounts.module';
import { AssistantModule } from './assistant/assistant.module';
import { BrowseModule } from './browse/browse.module';
import { CatalogueModule } from './catalogue/catalogue.module';
import { EstimatesModule } from './estimates/estimates.module';
import { DayTripsModule } from './day-trips/day-trips.module';
import { ExportsModule } from './exports/exports.module';
import { GuidebookModule } from './guidebook/guidebook.module';
import { HealthModule } from './health/health.module';
import { LegsModule } from './legs/legs.module';
import { MatchingModule } from './matching/matching.module';
import { PacksModule } from './packs/packs.module';
import { PassesModule } from './passes/passes.module';
import { PlansModule } from './plans/plans.module';
import { RatesModule } from './rates/rates.module';
import { RecoveryModule } from './recovery/recovery.module';
import { SchedulingModule } from './scheduling/scheduling.module';
import { SharePagesModule } from './share-pages/share-pages.module';
import { SharingModule } from './sharing/sharing.module';
import { StudioModule } from './studio/studio.module';
import { TicketsModule } from './tickets/tickets.module';
import { TransitModule } from './transit/transit.module';
import { RequestsModule } from './requests/requests.module';
import { TripsModule } from './trips/trips.module';
import { EntitlementsModule } from './entitlements/entitlements.module';

@Module({
  imports: [
    AccountDataModule,
    AccountsModule,
    AssistantModule,
    BrowseModule,
    CatalogueModule,
    DayTripsModule,
    EntitlementsModule,
    EstimatesModule,
    ExportsModule,
    GuidebookModule,
    HealthModule,
    LegsModule,
    MatchingModule,
    PacksModule,
    PassesModule,
    PlansModule,
    RatesModule,
    RecoveryModule,
    RequestsModule,
    SchedulingModule,
    SharePagesModule,
    SharingModule,
    StudioModule,
    TicketsModule,
    TransitModule,
    TripsModule,
  ],
})
export class AppModule {}
