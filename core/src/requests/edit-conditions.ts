import type { Conditions } from './conditions';
import { findArea } from './areas';

export interface Destination {
  kind: 'country' | 'area' | 'city';
  /** A country's code, or an area's or a city's id. */
  id: string;
  country: string;
}

export const DESTINATION_ROLES = ['include', 'firstCity', 'lastCity', 'exclude'] as const;
export type DestinationRole = (typeof DESTINATION_ROLES)[number];

type FindCity = (cityId: string) => { country: string } | undefined;

const addValue = (values: string[], value: string) => [...new Set([...values, value])];
const removeValue = (values: string[], value: string) => values.filter(other => other !== value);

/** Removes every mention of a region, country, area or city, and of the places within a country. */
export function removeDestination(
  conditions: Conditions,
  id: string,
  findCity: FindCity,
): Conditions {
  const { countries, optionalCountries, firstCity, lastCity } = conditions;
  if (id === conditions.region) {
    const requiredCountries = countries.filter(code => !optionalCountries.includes(code));
    return { ...conditions, region: null, countries: requiredCountries, optionalCountries: [] };
  }
  const keepsCity = (cityId: string) => cityId !== id && findCity(cityId)?.country !== id;
  return {
    ...conditions,
    countries: removeValue(countries, id),
    optionalCountries: removeValue(optionalCountries, id),
    namedCountries: removeValue(conditions.namedCountries, id),
    excludeCountries: removeValue(conditions.excludeCountries, id),
    excludeCities: removeValue(conditions.excludeCities, id),
    areas: conditions.areas.filter(areaId => areaId !== id && findArea(areaId)?.country !== id),
    cities: conditions.cities.filter(keepsCity),
    firstCity: firstCity && keepsCity(firstCity) ? firstCity : null,
    lastCity: lastCity && keepsCity(lastCity) ? lastCity : null,
  };
}

/** Gives `destination` its `role`, and removes whatever would contradict that. */
export function addDestination(
  conditions: Conditions,
  { kind, id, country }: Destination,
  role: DestinationRole,
  findCity: FindCity,
): Conditions {
  if (role === 'exclude') {
    const field = kind === 'country' ? 'excludeCountries' : 'excludeCities';
    return {
      ...removeDestination(conditions, id, findCity),
      [field]: addValue(conditions[field], id),
    };
  }
  return {
    ...conditions,
    countries: addValue(conditions.countries, country),
    optionalCountries: removeValue(conditions.optionalCountries, country),
    excludeCountries: removeValue(conditions.excludeCountries, country),
    excludeCities: removeValue(conditions.excludeCities, id),
    ...(kind === 'country' && { namedCountries: addValue(conditions.namedCountries, id) }),
    ...(kind === 'area' && { areas: addValue(conditions.areas, id) }),
    ...(kind === 'city' && { cities: addValue(conditions.cities, id) }),
    ...(role !== 'include' && { [role]: id }),
  };
}
