import { computeDistanceKm } from '@duru/core/geo/distance';

import type { FlightTimetable } from '../flights/flight-timetable';
import type { CityGraph } from '../plans/city-graph';

export interface Geography {
  graph: CityGraph;
  /** By city index: the travel cost of starting or ending a trip from Incheon there. */
  gatewayCosts: readonly number[];
}

const TRANSFER_COST_PER_KM = 1.1;
const CONNECTING_FLIGHT_COST = 80;

export function createGeography(graph: CityGraph, timetable: FlightTimetable): Geography {
  const gateways = timetable.airports.map(airport => ({
    city: graph.getCity(graph.getIndex(airport.cityId)),
    cost: timetable.hasNonStopFlight(airport) ? 0 : CONNECTING_FLIGHT_COST,
  }));
  const gatewayCosts = graph.cities.map(city =>
    Math.min(
      ...gateways.map(
        gateway => gateway.cost + TRANSFER_COST_PER_KM * computeDistanceKm(city, gateway.city),
      ),
    ),
  );
  return { graph, gatewayCosts };
}
