import { getChosenLegOption } from '@duru/core/estimate/choices';
import type { Estimate } from '@duru/core/estimate/estimate';
import type { LegSegment } from '@duru/core/estimate/options';
import { addDays } from '@duru/core/time/dates';

import type { EurailTrainFinder } from './eurail-trains';
import type { PricingContext } from './pass-prices';
import { computeRideCosts, type Ride, type Tariff } from './ride-costs';

function toTariff({ mode, fare, passes, passReservationEur }: LegSegment): Tariff {
  const halfFareDiscount = passes.includes('swiss') || passes.includes('swiss_half') ? 0.5 : 0;
  return {
    fare,
    passReservationEur,
    hasChildFares: mode !== 'flight',
    discounts: {
      eurail: passes.includes('eurail') ? 1 : 0,
      swiss: passes.includes('swiss') ? 1 : halfFareDiscount,
      half_fare: halfFareDiscount,
    },
  };
}

/** One ride for each vehicle of each leg's chosen option. */
export function listLegRides(
  { legs, choices }: Pick<Estimate, 'legs' | 'choices'>,
  context: PricingContext,
  findEurailTrain?: EurailTrainFinder,
): Ride[] {
  const rides: Ride[] = [];
  for (const leg of legs) {
    let { date } = leg;
    for (const [index, segment] of getChosenLegOption(leg, choices).segments.entries()) {
      const { mode, fromCityId, toCityId, isOvernight } = segment;
      const arrivalDate = isOvernight ? addDays(date, 1) : date;
      const eurailTrain = findEurailTrain?.(segment);
      const tariff = toTariff(
        eurailTrain
          ? { ...segment, ...eurailTrain, passes: [...segment.passes, 'eurail'] }
          : segment,
      );
      rides.push({
        id: `${leg.id}:${index}`,
        date,
        arrivalDate,
        route: { mode, fromCityId, toCityId },
        eurailOperatorName: eurailTrain?.operatorName,
        ...computeRideCosts(tariff, context),
      });
      date = arrivalDate;
    }
  }
  return rides;
}
