import { maxBy, sumBy } from '@duru/core/collections';
import { countNights, type RouteStop } from '@duru/core/trip/stop';

/** A Korean holiday in Europe usually lasts one to two weeks and has several stops. */
const USUAL_NIGHTS = { min: 7, max: 14 };
const USUAL_MIN_STOPS = 3;
/** The share of its score that a route loses when all its cities were in the previous route. */
const REPEAT_PENALTY = 0.7;
/** How much of that penalty remains after each further route. */
const REPEAT_DECAY = 0.88;

function computeAppeal(stops: readonly RouteStop[], getPopularity: (cityId: string) => number) {
  const nights = countNights(stops);
  const meanPopularity = sumBy(stops, stop => getPopularity(stop.cityId) * stop.nights) / nights;
  const lengthFit = Math.min(1, nights / USUAL_NIGHTS.min, USUAL_NIGHTS.max / nights);
  const stopCountFit = Math.min(1, stops.length / USUAL_MIN_STOPS);
  return meanPopularity * Math.sqrt(lengthFit * stopCountFit);
}

/** Orders routes by appeal, holding back those whose cities the preceding routes already show. */
export function rankRoutes<Route extends { stops: readonly RouteStop[] }>(
  routes: readonly Route[],
  getPopularity: (cityId: string) => number,
): Route[] {
  const candidates = new Set(
    routes.map(route => ({ route, appeal: computeAppeal(route.stops, getPopularity) })),
  );
  const rankedRoutes: Route[] = [];
  const penaltiesByCityId = new Map<string, number>();
  const getPenalty = ({ stops }: Route) =>
    sumBy(stops, stop => penaltiesByCityId.get(stop.cityId) ?? 0) / stops.length;

  while (candidates.size > 0) {
    const candidate = maxBy(
      [...candidates],
      ({ route, appeal }) => appeal * (1 - getPenalty(route)),
    );
    candidates.delete(candidate);
    rankedRoutes.push(candidate.route);
    penaltiesByCityId.forEach((penalty, cityId) =>
      penaltiesByCityId.set(cityId, penalty * REPEAT_DECAY),
    );
    candidate.route.stops.forEach(stop => penaltiesByCityId.set(stop.cityId, REPEAT_PENALTY));
  }
  return rankedRoutes;
}
