import type { City } from '@duru/core/catalogue/city';
import type { LodgingOption } from '@duru/core/estimate/options';
import type { Rates } from '@duru/core/money/money';
import type { TripType } from '@duru/core/trip/trip';

export interface LodgingSearch {
  city: City;
  checkInDate: string;
  nights: number;
  tripType: TripType;
  rates: Rates;
}

export abstract class LodgingProvider {
  /** Lists three lodgings, from the cheapest up. It rejects when the provider is unavailable. */
  abstract searchLodgings(search: LodgingSearch): Promise<LodgingOption[]>;
}
