import { getElement } from '@duru/core/collections';
import type { Estimate } from '@duru/core/estimate/estimate';
import {
  ARRIVAL_TRANSFER_ID,
  DEPARTURE_TRANSFER_ID,
  type Leg,
  type LegOption,
} from '@duru/core/estimate/options';
import { addDays } from '@duru/core/time/dates';
import { countNights } from '@duru/core/trip/stop';

import type { Catalogue } from '../catalogue/catalogue';
import type { AirportPair } from '../flights/flight-provider';
import {
  priceLeg,
  priceTripLegs,
  type LegPricingContext,
  type PricedJourney,
  type PricedLeg,
} from '../legs/price-legs';

function toLegOption({ connections, ...figures }: PricedJourney, catalogue: Catalogue): LegOption {
  return {
    ...figures,
    segments: connections.map(connection => {
      const operator = catalogue.findOperator(connection.operator);
      return {
        fromCityId: connection.from,
        toCityId: connection.to,
        mode: connection.mode,
        durationMin: connection.minutes,
        isOvernight: connection.overnight,
        operatorId: connection.operator,
        operatorName: operator?.name ?? connection.operator,
        url: operator?.url ?? null,
        fare: connection.fare,
        passes: connection.passes,
        passReservationEur: connection.passReservationEur,
      };
    }),
  };
}

export function toEstimateLeg(leg: PricedLeg, catalogue: Catalogue): Leg {
  const { mode, fareKrw, durationMin, changes } = getElement(leg.options, 0);
  const options = leg.options.map(option => toLegOption(option, catalogue));
  return { ...leg, mode, fareKrw, durationMin, changes, options };
}

/** The legs between the stops, with a transfer at each end whose airport is in another city. */
export function listEstimateLegs(
  { stops, startDate }: Pick<Estimate, 'stops' | 'startDate'>,
  { arrival, departure }: AirportPair,
  context: LegPricingContext & { catalogue: Catalogue },
): Leg[] {
  const priceTransfer = (id: string, fromCityId: string, toCityId: string, date: string) => {
    const leg = priceLeg({ id, fromCityId, toCityId, date }, context);
    return { ...leg, options: leg.options.filter(({ kind }) => kind !== 'night_train') };
  };
  const endDate = addDays(startDate, countNights(stops));
  return [
    priceTransfer(ARRIVAL_TRANSFER_ID, arrival.cityId, getElement(stops, 0).cityId, startDate),
    ...priceTripLegs({ stops, startDate }, context),
    priceTransfer(DEPARTURE_TRANSFER_ID, getElement(stops, -1).cityId, departure.cityId, endDate),
  ]
    .filter(leg => leg.options.length > 0)
    .map(leg => toEstimateLeg(leg, context.catalogue));
}
