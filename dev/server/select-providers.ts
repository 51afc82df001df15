import type { ServerDependencies } from '@duru/backend/dependencies.module';
import { z } from 'zod';

import { fixedPriceFlightProvider, fixedPriceLodgingProvider } from './fixed-price-providers';

type Providers = Pick<ServerDependencies, 'flightProvider' | 'lodgingProvider'>;

const providerNameSchema = z.enum(['catalogue', 'fixed', 'failing']);

const rejectSearch = () => Promise.reject(new Error('this provider is set to fail'));

/** Reads `DEV_FLIGHT_PROVIDER` and `DEV_LODGING_PROVIDER`. */
export function selectProviders(environment: NodeJS.ProcessEnv, production: Providers): Providers {
  const providersByName = {
    catalogue: production,
    fixed: { flightProvider: fixedPriceFlightProvider, lodgingProvider: fixedPriceLodgingProvider },
    failing: {
      flightProvider: { searchFlights: rejectSearch },
      lodgingProvider: { searchLodgings: rejectSearch },
    },
  };
  const getProviders = (name?: string): Providers =>
    providersByName[providerNameSchema.parse(name || 'catalogue')];
  return {
    flightProvider: getProviders(environment.DEV_FLIGHT_PROVIDER).flightProvider,
    lodgingProvider: getProviders(environment.DEV_LODGING_PROVIDER).lodgingProvider,
  };
}
