import { groupBy } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';

import type { Catalogue } from '../../src/catalogue/catalogue';
import { toNameKey } from '../../src/catalogue/city-lookup';
import { findDistanceProblem } from '../../src/catalogue/place-distance';
import { IntercityRouter } from '../../src/legs/intercity-router';

// Checks that span rows. Each returns one message for each problem.

/** Straight-line speeds. */
const MAX_SPEEDS_KMH = { train: 260, bus: 100, ferry: 75, flight: 900 };
const MIN_SPEED_KMH = 3;
const MAX_CITIES_PER_NAME_PATTERN = 5;

function listEntries({ tables }: Catalogue) {
  return [...tables.places, ...tables.lodgings];
}

export function findDistantEntries(catalogue: Catalogue): string[] {
  return listEntries(catalogue).flatMap(entry => {
    const problem = findDistanceProblem(entry, catalogue.getCity(entry.cityId));
    return problem ? `${entry.name}: ${problem}` : [];
  });
}

/** Finds one place listed under two ids, in one guide or in two. */
export function findDuplicatePlaces({ tables }: Catalogue): string[] {
  return [...groupBy(tables.places, place => toNameKey(place.name)).values()].flatMap(places =>
    places.flatMap((place, index) =>
      places
        .slice(index + 1)
        .filter(other => other.cityId === place.cityId || computeDistanceKm(place, other) < 1)
        .map(other => `${other.id} repeats ${place.id}`),
    ),
  );
}

export function findImpossibleSpeeds(catalogue: Catalogue): string[] {
  return catalogue.tables.connections.flatMap(({ from, to, mode, minutes }) => {
    const distanceKm = computeDistanceKm(catalogue.getCity(from), catalogue.getCity(to));
    const speedKmh = Math.round((60 * distanceKm) / minutes);
    const isPossible = speedKmh >= MIN_SPEED_KMH && speedKmh <= MAX_SPEEDS_KMH[mode];
    return isPossible ? [] : `${from} to ${to} by ${mode}: ${speedKmh} km/h`;
  });
}

/** Starts from the most popular city, and uses only connections that run all year. */
export function findUnreachableCities({ tables }: Catalogue): string[] {
  const router = new IntercityRouter(tables.connections);
  const [originId = '', ...cityIds] = tables.cities.map(city => city.id);
  return cityIds.filter(cityId => !router.findJourney(originId, cityId));
}

/**
 * Finds names made from a template, such as "<city> Weekly Market". Real names repeat too
 * ("<city> Cathedral"), so a pattern passes if a source confirms at least half of its entries.
 */
export function findRepeatedNamePatterns(catalogue: Catalogue): string[] {
  const entriesByPattern = groupBy(listEntries(catalogue), ({ name, cityId }) =>
    toNameKey(name).replace(toNameKey(catalogue.getCity(cityId).name), '<city>'),
  );
  return [...entriesByPattern].flatMap(([pattern, entries]) => {
    const cityIds = [...new Set(entries.map(entry => entry.cityId))];
    const uncheckedCount = entries.filter(entry => entry.source === 'model').length;
    const isTemplate =
      cityIds.length > MAX_CITIES_PER_NAME_PATTERN && uncheckedCount > entries.length / 2;
    return isTemplate ? `${pattern} in ${cityIds.join(', ')}` : [];
  });
}
