import type { City } from '@duru/core/catalogue/city';
import type { Country } from '@duru/core/catalogue/country';
import type { Place } from '@duru/core/catalogue/place';
import type { Ticket } from '@duru/core/catalogue/ticket';
import type { Language } from '@duru/core/language';
import type { TripContent } from '@duru/core/trip/trip';

import type { Journey } from '../legs/journey';
import type { TransitNetwork } from '../transit/network';

export interface CityGuide {
  city: City;
  places: readonly Place[];
  tickets: readonly Ticket[];
  network: TransitNetwork | null;
}

/** The part of the catalogue that one guidebook needs, as plain data for the worker thread. */
export interface GuidebookInput {
  trip: TripContent;
  language: Language;
  generatedDate: string;
  /** The cities of the stops and of day trips. */
  guidesByCityId: Map<string, CityGuide>;
  /** The recommended way to each stop from the one before it. */
  journeysByStopId: Map<string, Journey | null>;
  /** In the order of the route. */
  countries: Country[];
}
