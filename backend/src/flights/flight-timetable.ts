import { groupBy } from '@duru/core/collections';
import type { Airport } from '@duru/core/estimate/options';
import { clockTimeSchema, httpsUrlSchema, slugSchema } from '@duru/core/schemas';
import { isMonthInRange } from '@duru/core/time/month-range';
import { z } from 'zod';

import type { Catalogue } from '../catalogue/catalogue';
import {
  createOptionalCell,
  createReferenceCell,
  integerCell,
  koreanCell,
  latitudeCell,
  longitudeCell,
  monthRangeCell,
  textCell,
  yearCell,
} from '../catalogue/cells';
import { readTable } from '../catalogue/read-table';
import { resolveBackendPath } from '../paths';
import type { AirportPair } from './flight-provider';

const airlineRow = z.object({
  id: slugSchema,
  name: textCell,
  nameKo: koreanCell,
  url: httpsUrlSchema,
});
type Airline = z.infer<typeof airlineRow>;

const airportRow = z.object({
  code: textCell.length(3),
  cityId: slugSchema,
  name: textCell,
  nameKo: koreanCell,
  lat: latitudeCell,
  lon: longitudeCell,
});

function createScheduleRow(airlineIds: string[], airportCodes: string[]) {
  return z.object({
    airlineId: createReferenceCell('airline', airlineIds),
    airportCode: createReferenceCell('airport', airportCodes),
    hubCode: createOptionalCell(textCell),
    hubName: textCell.default(''),
    hubNameKo: textCell.default(''),
    outboundDeparture: clockTimeSchema,
    outboundMinutes: integerCell,
    returnDeparture: clockTimeSchema,
    returnMinutes: integerCell,
    lowFareKrw: integerCell,
    shoulderFareKrw: integerCell,
    peakFareKrw: integerCell,
    months: createOptionalCell(monthRangeCell),
    priceYear: yearCell,
  });
}

/** One airline's service between Incheon and one airport. Its fares are for the round trip. */
export type FlightSchedule = z.infer<ReturnType<typeof createScheduleRow>>;

export interface RoundTrip {
  airline: Airline;
  outbound: FlightSchedule;
  inbound: FlightSchedule;
}

export class FlightTimetable {
  private readonly schedulesByAirport: Map<string, FlightSchedule[]>;

  constructor(
    readonly airports: Airport[],
    private readonly airlines: Airline[],
    schedules: FlightSchedule[],
  ) {
    this.schedulesByAirport = groupBy(schedules, schedule => schedule.airportCode);
  }

  hasNonStopFlight({ code }: Airport): boolean {
    return this.schedulesByAirport.get(code)?.some(schedule => !schedule.hubCode) ?? false;
  }

  countAllYearAirlines({ code }: Airport): number {
    return this.schedulesByAirport.get(code)?.filter(schedule => !schedule.months).length ?? 0;
  }

  /** One round trip for each airline that serves both airports in those months. */
  listRoundTrips(airports: AirportPair, startMonth: number, endMonth: number): RoundTrip[] {
    return this.airlines.flatMap(airline => {
      const outbound = this.findSchedule(airline, airports.arrival, startMonth);
      const inbound = this.findSchedule(airline, airports.departure, endMonth);
      return outbound && inbound ? [{ airline, outbound, inbound }] : [];
    });
  }

  private findSchedule(airline: Airline, airport: Airport, month: number) {
    return this.schedulesByAirport
      .get(airport.code)
      ?.find(({ airlineId, months }) => airlineId === airline.id && isMonthInRange(month, months));
  }
}

export function loadFlightTimetable(catalogue: Catalogue): FlightTimetable {
  const airlines = readTable(resolveBackendPath('data', 'airlines.csv'), airlineRow);
  const airports = readTable(resolveBackendPath('data', 'airports.csv'), airportRow).map(row => ({
    ...row,
    timeZone: catalogue.getCity(row.cityId).timeZone,
  }));
  const scheduleRow = createScheduleRow(
    airlines.map(airline => airline.id),
    airports.map(airport => airport.code),
  );
  const schedules = readTable(resolveBackendPath('data', 'flights.csv'), scheduleRow);
  return new FlightTimetable(airports, airlines, schedules);
}
