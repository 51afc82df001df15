import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import type { findBestOrder, RouteLeg } from '@duru/core/api/studio';
import { getElement, listAdjacentPairs, sumBy } from '@duru/core/collections';
import { orderStops } from '@duru/core/trip/order-stops';

import type { IntercityRouter } from '../legs/intercity-router';

/** Longer than any journey, so that the best order avoids a pair with no connection. */
const NO_CONNECTION_COST_MIN = 10_000;

export function findRouteLegs(
  router: IntercityRouter,
  cityIds: readonly string[],
  month?: number,
): RouteLeg[] {
  return listAdjacentPairs(cityIds)
    .filter(([fromCityId, toCityId]) => fromCityId !== toCityId)
    .map(([fromCityId, toCityId]) => {
      const journey = router.findJourney(fromCityId, toCityId, { month });
      return {
        fromCityId,
        toCityId,
        journey: journey && {
          mode: journey.mode,
          durationMin: journey.durationMin,
          changes: journey.changes,
        },
      };
    });
}

export function computeBestOrder(
  router: IntercityRouter,
  { cityIds, month, ...fixedEnds }: BodyOf<typeof findBestOrder>,
): ResponseOf<typeof findBestOrder> {
  const getTravelMin = (route: readonly string[], noConnectionMin = 0) =>
    sumBy(findRouteLegs(router, route, month), leg => leg.journey?.durationMin ?? noConnectionMin);
  const orderedStops = orderStops(
    cityIds.map((cityId, index) => ({ cityId, index })),
    (from, to) => getTravelMin([from.cityId, to.cityId], NO_CONNECTION_COST_MIN),
    fixedEnds,
  );
  // Connections run both ways, so the direction nearer to the user's own is kept.
  const isReversed = getElement(orderedStops, 0).index > getElement(orderedStops, -1).index;
  if (isReversed) {
    orderedStops.reverse();
  }
  const durationMin = getTravelMin(orderedStops.map(stop => stop.cityId));
  return {
    order: orderedStops.map(stop => stop.index),
    durationMin,
    // A pair with no connection has no time, so avoiding it can lengthen the measured total.
    savedMin: Math.max(0, getTravelMin(cityIds) - durationMin),
  };
}
