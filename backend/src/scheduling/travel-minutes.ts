import { setImmediate } from 'node:timers/promises';

import type { City } from '@duru/core/catalogue/city';
import { listAdjacentPairs, sumBy } from '@duru/core/collections';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';
import type { TripContent } from '@duru/core/trip/trip';

import type { Catalogue } from '../catalogue/catalogue';
import type { IntercityRouter } from '../legs/intercity-router';
import type { TransitNetwork } from '../transit/network';
import { findDirections } from '../transit/router';
import { getBase, listSegmentItems, listSegments, type DatedSegment } from './days/segments';
import { findItemPlace, findItemPoint } from './items/item-roles';
import type { SchedulerDependencies } from './plan-schedule';

interface Waypoint {
  point: Coordinates;
  city: City;
}

/** The lodging, the located items and the lodging again. An item may be in another city. */
function listWaypoints(catalogue: Catalogue, trip: TripContent, segment: DatedSegment): Waypoint[] {
  const items = listSegmentItems(trip, segment);
  const places = items.flatMap(item => findItemPlace(catalogue, item) ?? []);
  const cities = [...trip.stops, ...places].map(({ cityId }) => catalogue.getCity(cityId));
  const waypoints = items
    .flatMap(item => findItemPoint(catalogue, item) ?? [])
    .map(point => ({
      point,
      city: cities.reduce((nearest, city) =>
        computeDistanceKm(point, city) < computeDistanceKm(point, nearest) ? city : nearest,
      ),
    }));
  const base = {
    point: getBase(trip, segment, catalogue),
    city: catalogue.getCity(segment.stop.cityId),
  };
  return waypoints.length > 0 ? [base, ...waypoints, base] : [];
}

/** Between cities, the quicker of local transport and an intercity journey through both centres. */
function measureHopMinutes(
  intercityRouter: IntercityRouter,
  networks: Map<City, TransitNetwork | null>,
  [from, to]: [Waypoint, Waypoint],
): number {
  const getLocalMin = (city: City, start: Coordinates, end: Coordinates) =>
    findDirections(networks.get(city) ?? null, start, end).durationMin;
  const directMin = getLocalMin(from.city, from.point, to.point);
  const journey =
    from.city === to.city ? null : intercityRouter.findJourney(from.city.id, to.city.id);
  if (!journey) {
    return directMin;
  }
  const accessMin =
    getLocalMin(from.city, from.point, from.city) + getLocalMin(to.city, to.city, to.point);
  return Math.min(
    directMin,
    getLocalMin(to.city, from.point, to.point),
    accessMin + journey.durationMin,
  );
}

/**
 * Maps each of `days`, or every day, to its minutes of travel from the lodging through the located
 * items and back. The journey between two stops is not included.
 */
export async function measureTravelMinutes(
  { catalogue, intercityRouter, findNetwork }: Omit<SchedulerDependencies, 'planCities'>,
  trip: TripContent,
  days?: number[],
): Promise<Map<number, number>> {
  const minutesByDay = new Map<number, number>();
  const networks = new Map<City, TransitNetwork | null>();
  for (const segment of listSegments(trip, { days })) {
    const waypoints = listWaypoints(catalogue, trip, segment);
    for (const { city } of waypoints) {
      if (!networks.has(city)) {
        networks.set(city, await findNetwork(city.id));
      }
    }
    const minutes = sumBy(listAdjacentPairs(waypoints), hop =>
      measureHopMinutes(intercityRouter, networks, hop),
    );
    minutesByDay.set(segment.day, (minutesByDay.get(segment.day) ?? 0) + minutes);
    // Other requests run between the days of a long trip.
    await setImmediate();
  }
  return minutesByDay;
}
