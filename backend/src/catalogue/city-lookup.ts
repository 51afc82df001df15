import type { City } from '@duru/core/catalogue/city';
import { groupBy } from '@duru/core/collections';
import { foldText } from '@duru/core/text/normalize';

/** Ignores case, diacritics, spacing and punctuation. */
export function toNameKey(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, '');
}

/** The result lists the cities with that id or name in either language, or else with that alias. */
export function createCityLookup(cities: readonly City[]): (name: string) => City[] {
  const indexCities = (listNames: (city: City) => string[]) =>
    groupBy(
      cities.flatMap(city => listNames(city).map(name => ({ name, city }))),
      entry => toNameKey(entry.name),
    );
  const entriesByName = indexCities(city => [city.id, city.name, city.nameKo]);
  const entriesByAlias = indexCities(city => city.aliases);
  return name => {
    const key = toNameKey(name);
    const entries = entriesByName.get(key) ?? entriesByAlias.get(key) ?? [];
    return [...new Set(entries.map(entry => entry.city))];
  };
}
