import { listAdjacentPairs } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { describe, expect, test } from 'vitest';

import { loadCatalogue } from '../catalogue/load-catalogue';
import { readBundledNetwork } from './bundled-network';
import { findDirections } from './router';

const HOP_LIMITS = {
  metro: { maxKm: 10, maxKmPerHour: 100 },
  tram: { maxKm: 6, maxKmPerHour: 70 },
  rail: { maxKm: 60, maxKmPerHour: 160 },
  funicular: { maxKm: 3, maxKmPerHour: 45 },
  ferry: { maxKm: 25, maxKmPerHour: 50 },
  bus: { maxKm: 45, maxKmPerHour: 80 },
};
const MAIN_SIGHT_COUNT = 10;
/** Allows one of the main sights to lie beyond the network, such as a hilltop out of town. */
const MIN_ROUTED_SHARE = 0.8;
const CITY_RADIUS_KM = 8;

const catalogue = loadCatalogue();
const transitCities = catalogue.tables.cities.filter(city => city.hasTransit);

test('at least 72 cities have a bundled network', () => {
  expect(transitCities.length).toBeGreaterThanOrEqual(72);
});

test('gives a line its hop times in reverse order on the way back', () => {
  const [outbound, inbound] = readBundledNetwork('dublin').patterns.map(({ offsetsMin }) =>
    listAdjacentPairs(offsetsMin).map(([start, end]) => Math.round(60 * (end - start))),
  );
  expect(inbound).toEqual(outbound.toReversed());
});

describe.each(transitCities)('the network of $id', city => {
  const network = readBundledNetwork(city.id);
  const { stations, patterns } = network;

  test('has unique station names, each on some line', () => {
    expect(new Set(patterns.flatMap(pattern => pattern.stationIndexes)).size).toBe(stations.length);
  });

  test('has no hop that is impossible for its mode', () => {
    const impossibleHops = patterns.flatMap(({ line, mode, stationIndexes, offsetsMin }) =>
      listAdjacentPairs(stationIndexes.map(index => stations[index])).flatMap(
        ([from, to], index) => {
          const distanceKm = computeDistanceKm(from, to);
          const kmPerHour = (60 * distanceKm) / (offsetsMin[index + 1] - offsetsMin[index]);
          const { maxKm, maxKmPerHour } = HOP_LIMITS[mode];
          const isPossible = kmPerHour > 0 && distanceKm <= maxKm && kmPerHour <= maxKmPerHour;
          return isPossible
            ? []
            : [
                `${mode} ${line}, ${from.name} to ${to.name}: ${distanceKm} km at ${kmPerHour} km/h`,
              ];
        },
      ),
    );
    expect(impossibleHops).toEqual([]);
  });

  const sights = catalogue
    .listPlaces(city.id)
    .filter(place => place.category === 'see' && computeDistanceKm(city, place) <= CITY_RADIUS_KM)
    .slice(0, MAIN_SIGHT_COUNT);

  test('has directions between the main sights', () => {
    const kinds = sights.flatMap(from => sights.map(to => findDirections(network, from, to).kind));
    const routedShare = kinds.filter(kind => kind !== 'straight').length / kinds.length;
    expect(routedShare).toBeGreaterThanOrEqual(MIN_ROUTED_SHARE);
  });

  test('has a ride from its remotest station to the centre', () => {
    const [remotestStation] = stations.toSorted(
      (first, second) => computeDistanceKm(city, second) - computeDistanceKm(city, first),
    );
    expect(findDirections(network, remotestStation, city).kind).toBe('transit');
  });
});
