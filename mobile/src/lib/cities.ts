import type { City } from '@duru/core/catalogue/city';
import type { Country } from '@duru/core/catalogue/country';
import type { EditContext } from '@duru/core/edits/edit-context';
import { createNameSearch } from '@duru/core/text/name-search';

import { bundledCities, bundledCountries } from '../generated/catalogue';

/** Most popular first. */
export const CITIES: readonly City[] = bundledCities;
export const COUNTRIES: readonly Country[] = bundledCountries;

const citiesById = new Map(CITIES.map(city => [city.id, city]));

export function findCity(cityId: string): City | undefined {
  return citiesById.get(cityId);
}

export function getCity(cityId: string): City {
  const city = findCity(cityId);
  if (!city) {
    throw new Error(`cityId ${cityId} is not in the bundled city list`);
  }
  return city;
}

/** By name or alias in either language, or by initial consonants. Best match first. */
export const searchCities = createNameSearch(CITIES, city => [
  city.name,
  city.nameKo,
  ...city.aliases,
]);

export function findCountry(code: string): Country | undefined {
  return COUNTRIES.find(country => country.code === code);
}

export function createEditContext(): EditContext {
  return { now: new Date(), findCity };
}
