import { getElement } from '@duru/core/collections';
import {
  isUnavailable,
  OPTION_COUNT,
  type Estimate,
  type Unavailable,
} from '@duru/core/estimate/estimate';
import { recomputeEstimate } from '@duru/core/estimate/total';
import { addDays } from '@duru/core/time/dates';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { listStays } from '@duru/core/trip/days';
import { countNights } from '@duru/core/trip/stop';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { AirportFinder } from '../flights/airport-finder';
import { FlightProvider, type AirportPair } from '../flights/flight-provider';
import { listConnectingOffers, selectFlights } from '../flights/select-flights';
import { IntercityRouter } from '../legs/intercity-router';
import { LodgingProvider } from '../lodgings/lodging-provider';
import { logger } from '../logging/logger';
import { readSwissPasses } from '../passes/pass-tables';
import { listEstimateLegs } from './estimate-legs';
import { compareSwissPasses } from './swiss-pass';

type DerivedField = 'passComparison' | 'partial' | 'totalKrw';
type UnpricedEstimate = Omit<Estimate, DerivedField | 'flights' | 'lodgings' | 'legs'>;

const UNAVAILABLE: Unavailable = { unavailable: true };

/** Fills in an estimate's options. It stores nothing and uses no entitlement. */
@Injectable()
export class EstimatePricer {
  private readonly swissPasses = readSwissPasses();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly router: IntercityRouter,
    private readonly airportFinder: AirportFinder,
    private readonly flightProvider: FlightProvider,
    private readonly lodgingProvider: LodgingProvider,
  ) {}

  listAirportPairs({ stops }: Pick<Estimate, 'stops'>): AirportPair[] {
    return this.airportFinder.listAirportPairs(
      getElement(stops, 0).cityId,
      getElement(stops, -1).cityId,
    );
  }

  /** `preferredAirports` is tried before the nearest airports. */
  async priceEstimate(
    estimate: UnpricedEstimate,
    preferredAirports?: AirportPair,
  ): Promise<Estimate> {
    const nearestPairs = this.listAirportPairs(estimate);
    const airportPairs = preferredAirports ? [preferredAirports, ...nearestPairs] : nearestPairs;
    const [{ airports, offers }, lodgings] = await Promise.all([
      this.searchFlights(estimate, airportPairs),
      this.searchLodgings(estimate),
    ]);
    const legs = listEstimateLegs(estimate, airports, {
      catalogue: this.catalogue,
      router: this.router,
      rates: estimate.rates,
      today: getDateInZone(estimate.createdAt, KOREA_TIME_ZONE),
    });
    const flights = offers ? selectFlights(listConnectingOffers(offers, legs)) : UNAVAILABLE;
    return this.deriveFigures({ ...estimate, flights, lodgings, legs });
  }

  /** Computes everything that follows from the options and the choices. */
  deriveFigures(estimate: Omit<Estimate, DerivedField>): Estimate {
    return recomputeEstimate({
      ...estimate,
      passComparison: compareSwissPasses(estimate, this.swissPasses),
      partial: isUnavailable(estimate.flights) || isUnavailable(estimate.lodgings),
    });
  }

  /** All three flights share one airport pair, so choosing among them never changes the legs. */
  private async searchFlights({ stops, startDate }: UnpricedEstimate, airportPairs: AirportPair[]) {
    const endDate = addDays(startDate, countNights(stops));
    try {
      for (const airports of airportPairs) {
        const offers = await this.flightProvider.searchFlights({ ...airports, startDate, endDate });
        if (offers.length >= OPTION_COUNT) {
          return { airports, offers };
        }
      }
    } catch (error) {
      logger.warn(`flight provider failed: ${String(error)}`);
    }
    return { airports: getElement(airportPairs, 0), offers: null };
  }

  private async searchLodgings(estimate: UnpricedEstimate): Promise<Estimate['lodgings']> {
    const { stops, startDate, tripType, rates } = estimate;
    const searches = listStays(stops, startDate).map(async ({ stop, checkInDate }) => {
      const city = this.catalogue.getCity(stop.cityId);
      const search = { city, checkInDate, nights: stop.nights, tripType, rates };
      return [stop.id, await this.lodgingProvider.searchLodgings(search)] as const;
    });
    try {
      return Object.fromEntries(await Promise.all(searches));
    } catch (error) {
      logger.warn(`lodging provider failed: ${String(error)}`);
      return UNAVAILABLE;
    }
  }
}
