import { conditionsSchema } from '@duru/core/requests/conditions';

import { loadCatalogue } from '../../src/catalogue/load-catalogue';
import { loadFlightTimetable } from '../../src/flights/flight-timetable';
import { IntercityRouter } from '../../src/legs/intercity-router';
import { createGeography } from '../../src/matching/geography';
import { RouteMatcher } from '../../src/matching/route-matcher';
import { CityGraph } from '../../src/plans/city-graph';
import { PlanBlock } from '../../src/plans/plan-block';

const KRW_PER_EUR = 1500;

/** The matcher on the real catalogue and its curated routes. A route costs only its rooms. */
export function createTestMatcher() {
  const catalogue = loadCatalogue();
  const router = new IntercityRouter(catalogue.tables.connections);
  const graph = new CityGraph(catalogue.tables.cities, router);
  const blocks = [new PlanBlock('curated', catalogue.tables.routes, graph)];
  const getStayCost = stop => catalogue.getCity(stop.cityId).roomEur * KRW_PER_EUR * stop.nights;
  const matcher = new RouteMatcher(
    createGeography(graph, loadFlightTimetable(catalogue)),
    router,
    stops => stops.reduce((total, stop) => total + getStayCost(stop), 0),
  );
  return {
    catalogue,
    matchRoutes: fields => matcher.matchRoutes(conditionsSchema.parse(fields), blocks),
  };
}
