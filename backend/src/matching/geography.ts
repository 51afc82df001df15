import type { City } from '@duru/core/catalogue/city';
import { computeDistanceKm } from '@duru/core/geo/distance';

import type { FlightTimetable } from '../flights/flight-timetable';
import type { CityGraph } from '../plans/city-graph';

export interface Geography {
  graph: CityGraph;
  /** By city index: the travel cost of starting or ending a trip from Incheon there. */
  gatewayCosts: readonly number[];
}

/** Flying in or out of another city's airport costs this, plus the distance. */
const TRANSFER_COST = 150;
const TRANSFER_COST_PER_KM = 0.7;
const CONNECTING_FLIGHT_COST = 80;

function computeTransferCost(city: City, gateway: City): number {
  return city === gateway
    ? 0
    : TRANSFER_COST + TRANSFER_COST_PER_KM * computeDistanceKm(city, gateway);
}

export function createGeography(graph: CityGraph, timetable: FlightTimetable): Geography {
  const gateways = timetable.airports.map(airport => ({
    city: graph.getCity(graph.getIndex(airport.cityId)),
    cost: timetable.hasNonStopFlight(airport) ? 0 : CONNECTING_FLIGHT_COST,
  }));
  const gatewayCosts = graph.cities.map(city =>
    Math.min(...gateways.map(gateway => gateway.cost + computeTransferCost(city, gateway.city))),
  );
  return { graph, gatewayCosts };
}
