import type { City } from '@duru/core/catalogue/city';
import { sumBy } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';
import type { Conditions } from '@duru/core/requests/conditions';
import { findArea } from '@duru/core/requests/areas';
import { findRegion } from '@duru/core/requests/regions';

/** Where a request lets a route go, and where it must. */
export interface Scope {
  allowedCities: City[];
  /** In the order named. */
  namedCities: City[];
  /** The unnamed cities of each country or area that is still to be seen. A route needs one of each. */
  requiredGroups: City[][];
  /** The named cities are the whole trip, so other routes only add towns near them. */
  isNarrow: boolean;
}

interface Ends {
  first: City;
  last: City;
}

/** Regions that cover only part of their countries, in degrees. */
const REGION_BOUNDS = new Map([
  ['Alps', { south: 45, north: 48.2, west: 5.6, east: 15 }],
  ['Adriatic', { south: 39.5, north: 46.4, west: 12.2, east: 20.5 }],
  ['Mediterranean', { south: 34, north: 45.5, west: -6.5, east: 35 }],
]);

export const DEFAULT_NIGHTS = 10;
const DETOUR_KM_PER_NIGHT = 45;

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

/** The nights left after a usual stay in each named city. */
function countSpareNights({ nights }: Conditions, namedCities: City[]): number {
  return nights === null ? Infinity : nights - sumBy(namedCities, city => city.usualNights);
}

/** The first and last city, if no other is named and there is time to stop between them. */
function findOpenEnds(conditions: Conditions, namedCities: City[]): Ends | null {
  const [first, last, ...otherCities] = namedCities;
  if (!first || !last || otherCities.length > 0 || countSpareNights(conditions, namedCities) < 0) {
    return null;
  }
  return first.id === conditions.firstCity && last.id === conditions.lastCity
    ? { first, last }
    : null;
}

/** Nobody who names a city to fly in or out of means to stay longer than it has sights for. */
function exceedsEnds({ firstCity, lastCity, nights }: Conditions, namedCities: City[]): boolean {
  return (
    Boolean(firstCity ?? lastCity) && (nights ?? 0) > sumBy(namedCities, city => city.maxNights)
  );
}

/** Between two countries, a longer trip may stray further from the straight line. */
function isOnTheWay(city: City, { first, last }: Ends, nights: number | null) {
  const detourKm =
    computeDistanceKm(first, city) + computeDistanceKm(city, last) - computeDistanceKm(first, last);
  return (
    first.country !== last.country && detourKm <= DETOUR_KM_PER_NIGHT * (nights ?? DEFAULT_NIGHTS)
  );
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
  // A country named beside its city needs another stop, if the nights allow one.
  const touredCountries =
    countSpareNights(conditions, namedCities) >= conditions.namedCountries.length
      ? conditions.namedCountries
      : [];
  const coveringCities = namedCities.filter(city => !touredCountries.includes(city.country));
  const hasOnlyCities =
    namedCities.length > 0 &&
    areas.length === 0 &&
    [...countries].every(code => coveringCities.some(city => city.country === code));
  const spansEurope = hasOnlyCities && conditions.spansEurope;
  const openEnds = hasOnlyCities ? findOpenEnds(conditions, namedCities) : null;
  const hasArea = (code: string) => areas.some(area => area.country === code);
  function isInScope(city: City): boolean {
    if (spansEurope || (openEnds && isOnTheWay(city, openEnds, conditions.nights))) {
      return true;
    }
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
  const requiredGroups = groups
    .filter(group => !group.some(city => coveringCities.includes(city)))
    .filter(group => group.length === 0 || group.some(city => !namedCities.includes(city)))
    .map(group => group.filter(city => !namedCities.includes(city)));
  const isNarrow =
    hasOnlyCities && !spansEurope && !openEnds && !exceedsEnds(conditions, namedCities);
  return { allowedCities, namedCities, requiredGroups, isNarrow };
}
