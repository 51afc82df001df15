import { loadCatalogue } from './catalogue/load-catalogue';
import { systemClock } from './clock';
import type { ServerDependencies } from './dependencies.module';
import { createCatalogueFlightProvider } from './flights/catalogue-flight-provider';
import { loadFlightTimetable } from './flights/flight-timetable';
import { createCatalogueLodgingProvider } from './lodgings/catalogue-lodging-provider';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createStoreVerifiers } from './packs/store-verifiers';
import { DEFAULT_RATE_LIMITS, multiplyRequestLimits } from './rate-limits/rate-limits';
import type { Settings } from './settings/settings';

export function createProductionDependencies(settings: Settings): ServerDependencies {
  const catalogue = loadCatalogue();
  return {
    settings,
    rateLimits: multiplyRequestLimits(DEFAULT_RATE_LIMITS, settings.RATE_LIMIT_MULTIPLIER),
    catalogue,
    clock: systemClock,
    flightProvider: createCatalogueFlightProvider(loadFlightTimetable(catalogue)),
    lodgingProvider: createCatalogueLodgingProvider(catalogue),
    mailer: createSmtpMailer(settings),
    receiptVerifiers: createStoreVerifiers(settings),
  };
}
