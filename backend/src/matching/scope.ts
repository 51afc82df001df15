import type { City } from '@duru/core/catalogue/city';
import type { Conditions } from '@duru/core/requests/conditions';
import { findArea, findRegion } from '@duru/core/requests/regions';

/** Where a request lets a route go, and where it must. */
export interface Scope {
  allowedCities: City[];
  /** In the order named. */
  namedCities: City[];
  /** The cities of each named country or area that no named city covers. A route needs one of each. */
  requiredGroups: City[][];
}

/** Regions that cover only part of their countries, in degrees. */
const REGION_BOUNDS = new Map([
  ['Alps', { south: 45, north: 48.2, west: 5.6, east: 15 }],
  ['Adriatic', { south: 39.5, north: 46.4, west: 12.2, east: 20.5 }],
  ['Mediterranean', { south: 34, north: 45.5, west: -6.5, east: 35 }],
]);

function isWithinRegion({ lat, lon }: City, region: string | null): boolean {
  const bounds = REGION_BOUNDS.get(region ?? '');
  return (
    !bounds ||
    (lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east)
  );
}

export function listNamedCityIds({ firstCity, cities, lastCity }: Conditions): string[] {
  return [...new Set([firstCity, ...cities, lastCity].filter(cityId => cityId !== null))];
}

export function isExcluded(city: City, { excludeCities, excludeCountries }: Conditions): boolean {
  return excludeCities.includes(city.id) || excludeCountries.includes(city.country);
}

/** A client may send a region's countries without `optionalCountries`, or the region alone. */
function listOptionalCountries(conditions: Conditions): string[] {
  const { countries, excludeCountries, optionalCountries, region } = conditions;
  const regionCountries = (findRegion(region)?.countries ?? []).filter(
    code => !excludeCountries.includes(code),
  );
  const isWholeRegion =
    countries.length === 0 || regionCountries.every(code => countries.includes(code));
  return optionalCountries.length === 0 && isWholeRegion
    ? regionCountries
    : optionalCountries.filter(code => countries.includes(code));
}

export function resolveScope(conditions: Conditions, cities: readonly City[]): Scope {
  const namedCities = listNamedCityIds(conditions).flatMap(
    cityId => cities.find(city => city.id === cityId) ?? [],
  );
  const areas = [...new Set(conditions.areas)].flatMap(areaId => findArea(areaId) ?? []);
  const optionalCountries = listOptionalCountries(conditions);
  const countries = new Set([
    ...conditions.countries,
    ...optionalCountries,
    ...[...namedCities, ...areas].map(place => place.country),
  ]);
  const hasArea = (code: string) => areas.some(area => area.country === code);
  function isInScope(city: City): boolean {
    if (hasArea(city.country)) {
      return areas.some(area => area.cityIds.includes(city.id));
    }
    return optionalCountries.includes(city.country)
      ? isWithinRegion(city, conditions.region)
      : countries.size === 0 || countries.has(city.country);
  }

  const allowedCities = cities.filter(
    city => (namedCities.includes(city) || isInScope(city)) && !isExcluded(city, conditions),
  );
  const groups = [
    ...[...countries]
      .filter(code => !optionalCountries.includes(code) && !hasArea(code))
      .map(code => allowedCities.filter(city => city.country === code)),
    ...areas.map(area => allowedCities.filter(city => area.cityIds.includes(city.id))),
  ];
  const requiredGroups = groups.filter(group => !group.some(city => namedCities.includes(city)));
  return { allowedCities, namedCities, requiredGroups };
}

export function namesOnlyCities({ allowedCities, namedCities, requiredGroups }: Scope): boolean {
  const namedCountries = new Set(namedCities.map(city => city.country));
  return (
    requiredGroups.length === 0 && allowedCities.every(city => namedCountries.has(city.country))
  );
}
