import { sumBy } from '@duru/core/collections';
import { OPTION_COUNT } from '@duru/core/estimate/estimate';
import type { Airport } from '@duru/core/estimate/options';

import type { Catalogue } from '../catalogue/catalogue';
import type { IntercityRouter } from '../legs/intercity-router';
import { ROUTING_PROFILES } from '../legs/routing-profiles';
import type { AirportPair } from './flight-provider';
import type { FlightTimetable } from './flight-timetable';

const NEAREST_AIRPORT_COUNT = 3;
/** Airports with non-stop flights have many airlines, so including two ensures enough offers. */
const NON_STOP_AIRPORT_COUNT = 2;
/** A traveller who needs a transfer anyway goes this much further for a non-stop flight. */
const NON_STOP_PREFERENCE_MIN = 90;
const BORDER_PENALTY_MIN = 60;
const FLIGHT_ABROAD_PENALTY_MIN = 120;

interface RankedAirport {
  airport: Airport;
  costMin: number;
}

/** Finds the long-haul airports through which a route can begin and end. */
export class AirportFinder {
  private readonly airportsByCityId = new Map<string, RankedAirport[]>();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly timetable: FlightTimetable,
    private readonly router: IntercityRouter,
  ) {}

  /** The pair with the shortest transfers comes first. */
  listAirportPairs(firstCityId: string, lastCityId: string): AirportPair[] {
    return this.getAirports(firstCityId)
      .flatMap(arrival =>
        this.getAirports(lastCityId).map(departure => ({
          pair: { arrival: arrival.airport, departure: departure.airport },
          costMin: arrival.costMin + departure.costMin,
        })),
      )
      .sort((first, second) => first.costMin - second.costMin)
      .map(({ pair }) => pair);
  }

  private getAirports(cityId: string): RankedAirport[] {
    const airports = this.airportsByCityId.get(cityId) ?? this.rankAirports(cityId);
    this.airportsByCityId.set(cityId, airports);
    return airports;
  }

  private rankAirports(cityId: string): RankedAirport[] {
    const ranked = this.timetable.airports
      .map(airport => ({ airport, costMin: this.computeAccessCost(cityId, airport) }))
      .sort((first, second) => first.costMin - second.costMin);
    const nonStop = ranked.filter(({ airport }) => this.timetable.hasNonStopFlight(airport));
    // The nearest airports may all be seasonal.
    const allYear = ranked.filter(
      ({ airport }) => this.timetable.countAllYearAirlines(airport) >= OPTION_COUNT,
    );
    return [
      ...new Set([
        ...ranked.slice(0, NEAREST_AIRPORT_COUNT),
        ...allYear.slice(0, 1),
        ...nonStop.slice(0, NON_STOP_AIRPORT_COUNT),
      ]),
    ];
  }

  private computeAccessCost(cityId: string, airport: Airport): number {
    if (airport.cityId === cityId) {
      return 0;
    }
    const transfer = this.router.findJourney(cityId, airport.cityId);
    const isAbroad =
      this.catalogue.getCity(cityId).country !== this.catalogue.getCity(airport.cityId).country;
    const abroadPenaltyMin =
      transfer?.mode === 'flight' ? FLIGHT_ABROAD_PENALTY_MIN : BORDER_PENALTY_MIN;
    return (
      (transfer ? sumBy(transfer.connections, ROUTING_PROFILES.recommended) : Infinity) +
      (isAbroad ? abroadPenaltyMin : 0) +
      (this.timetable.hasNonStopFlight(airport) ? 0 : NON_STOP_PREFERENCE_MIN)
    );
  }
}
