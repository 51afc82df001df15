import { getElement } from '@duru/core/collections';
import { FLEXIBLE_DAYS, type Variation } from '@duru/core/estimate/cheaper-ways';
import { getChosenFlight } from '@duru/core/estimate/choices';
import type { Choices, Estimate } from '@duru/core/estimate/estimate';
import { addDays, listDates } from '@duru/core/time/dates';

import type { AirportPair } from '../flights/flight-provider';
import type { EstimatePricer } from './estimate-pricer';

export interface VariationContext {
  pricer: EstimatePricer;
  today: string;
}

/** The window is fixed when the estimate is made, so repeated moves cannot leave it. */
export function listFlexibleDates({ requestedStartDate }: Estimate, today: string): string[] {
  return listDates(addDays(requestedStartDate, -FLEXIBLE_DAYS), 2 * FLEXIBLE_DAYS + 1).filter(
    date => date >= today,
  );
}

export function getAirports(estimate: Estimate): AirportPair | undefined {
  const flight = getChosenFlight(estimate);
  return flight && { arrival: flight.outbound.airport, departure: flight.inbound.airport };
}

function reverseRoute(estimate: Estimate): Estimate {
  const stops = estimate.stops.toReversed().map((stop, order) => ({ ...stop, order }));
  // A leg is identified by the stop that it reaches, which is now its other end.
  const legKinds: Choices['legKinds'] = {};
  stops.forEach((stop, index) => {
    const kind = estimate.choices.legKinds[stop.id];
    const nextStop = stops[index + 1];
    if (kind && nextStop) {
      legKinds[nextStop.id] = kind;
    }
  });
  return { ...estimate, stops, choices: { ...estimate.choices, legKinds } };
}

/** Reprices the estimate, keeping its choices. Returns null when `variation` is not one of its own. */
export async function applyVariation(
  estimate: Estimate,
  variation: Variation,
  { pricer, today }: VariationContext,
): Promise<Estimate | null> {
  switch (variation.type) {
    case 'direction':
      if (variation.firstStopId === getElement(estimate.stops, 0).id) {
        return estimate;
      }
      return variation.firstStopId === getElement(estimate.stops, -1).id
        ? pricer.priceEstimate(reverseRoute(estimate))
        : null;
    case 'date': {
      const { startDate } = variation;
      return listFlexibleDates(estimate, today).includes(startDate)
        ? pricer.priceEstimate({ ...estimate, startDate }, getAirports(estimate))
        : null;
    }
    case 'airports': {
      const airports = pricer
        .listAirportPairs(estimate)
        .find(
          ({ arrival, departure }) =>
            arrival.code === variation.arrivalCode && departure.code === variation.departureCode,
        );
      return airports ? pricer.priceEstimate(estimate, airports) : null;
    }
  }
}
