import { getElement, listAdjacentPairs } from '@duru/core/collections';
import { OPTION_COUNT } from '@duru/core/estimate/estimate';
import { computeTotal, type Total } from '@duru/core/estimate/total';
import { roundToHundredKrw, type Rates } from '@duru/core/money/money';
import type { RouteStop } from '@duru/core/trip/stop';
import type { TripType } from '@duru/core/trip/trip';

import type { Catalogue } from '../catalogue/catalogue';
import type { AirportFinder } from '../flights/airport-finder';
import { computeMonthFareKrw } from '../flights/flight-fares';
import type { FlightTimetable } from '../flights/flight-timetable';
import type { IntercityRouter } from '../legs/intercity-router';
import { ADVANCE_FARE_DAYS, priceConnection } from '../legs/price-legs';
import { priceLodgings } from '../lodgings/catalogue-lodging-provider';
import { getMonthFactor } from '../lodgings/room-prices';

export interface TypicalTotalRequest {
  /** Must not be empty. */
  stops: readonly RouteStop[];
  month: number;
  travellers: number;
  tripType?: TripType | null;
}

export interface TypicalTotalContext {
  catalogue: Catalogue;
  router: IntercityRouter;
  timetable: FlightTimetable;
  airportFinder: AirportFinder;
  rates: Rates;
}

function findCheapestFlight(
  { stops, month }: TypicalTotalRequest,
  { timetable, airportFinder }: TypicalTotalContext,
) {
  const firstCityId = getElement(stops, 0).cityId;
  const lastCityId = getElement(stops, -1).cityId;
  for (const airports of airportFinder.listAirportPairs(firstCityId, lastCityId)) {
    const faresKrw = timetable
      .listRoundTrips(airports, month, month)
      .map(
        ({ outbound, inbound }) =>
          computeMonthFareKrw(outbound, month) + computeMonthFareKrw(inbound, month),
      );
    if (faresKrw.length >= OPTION_COUNT) {
      return { ...airports, flightKrw: roundToHundredKrw(Math.min(...faresKrw)) };
    }
  }
  throw new Error(`no airport pair serves ${firstCityId} and ${lastCityId} in month ${month}`);
}

/** What an estimate's default options come to on an ordinary date of `month`, booked ahead. */
export function computeTypicalTotal(
  request: TypicalTotalRequest,
  context: TypicalTotalContext,
): Total {
  const { stops, month, travellers } = request;
  const { catalogue, router, rates } = context;
  const tripType = request.tripType ?? 'other';
  const { arrival, departure, flightKrw } = findCheapestFlight(request, context);

  const stays = stops.map(({ cityId, nights }) => {
    const city = catalogue.getCity(cityId);
    const lodgings = priceLodgings(
      catalogue,
      { city, tripType, rates },
      getMonthFactor(city, month),
    );
    return { nightlyKrw: getElement(lodgings, 0).nightlyKrw, dormBedKrw: null, nights };
  });
  const cityIds = [arrival, ...stops, departure].map(({ cityId }) => cityId);
  const legFaresKrw = listAdjacentPairs(cityIds)
    .flatMap(
      ([fromCityId, toCityId]) => router.findJourney(fromCityId, toCityId)?.connections ?? [],
    )
    .map(connection => priceConnection(connection, ADVANCE_FARE_DAYS, rates).fareKrw);

  return computeTotal({ flightKrw, stays, legFaresKrw }, { travellers });
}
