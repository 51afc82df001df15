import type { City } from './city';
import type { Country } from './country';

/** Lookups that the app answers from its bundled city list. */
export interface Geography {
  getCity: (cityId: string) => City;
  findCountry: (code: string) => Country | undefined;
}
