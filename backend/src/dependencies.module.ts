import { Module, type DynamicModule } from '@nestjs/common';

import { Catalogue } from './catalogue/catalogue';
import { Clock } from './clock';
import { Database } from './database/database';
import { FlightProvider } from './flights/flight-provider';
import { LodgingProvider } from './lodgings/lodging-provider';
import { Mailer } from './mail/mailer';
import { RECEIPT_VERIFIERS, type ReceiptVerifiers } from './packs/receipt-verifier';
import { RATE_LIMITS, type RateLimits } from './rate-limits/rate-limits';
import { SETTINGS, type Settings } from './settings/settings';
import { WorkerPool } from './workers/worker-pool';

/** What an entry point hands to the server. */
export interface ServerDependencies {
  settings: Settings;
  rateLimits: RateLimits;
  catalogue: Catalogue;
  clock: Clock;
  flightProvider: FlightProvider;
  lodgingProvider: LodgingProvider;
  /** Null when no mail server is set. */
  mailer: Mailer | null;
  receiptVerifiers: ReceiptVerifiers;
}

/** Makes the handed-in dependencies, the database and the worker pool injectable everywhere. */
@Module({})
export class DependenciesModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: dependencies.settings },
      { provide: RATE_LIMITS, useValue: dependencies.rateLimits },
      { provide: Catalogue, useValue: dependencies.catalogue },
      { provide: Clock, useValue: dependencies.clock },
      { provide: FlightProvider, useValue: dependencies.flightProvider },
      { provide: LodgingProvider, useValue: dependencies.lodgingProvider },
      { provide: Mailer, useValue: dependencies.mailer },
      { provide: RECEIPT_VERIFIERS, useValue: dependencies.receiptVerifiers },
      { provide: Database, useFactory: () => new Database(dependencies.settings.DATABASE_URL) },
      WorkerPool,
    ];
    return { module: DependenciesModule, global: true, providers, exports: providers };
  }
}
