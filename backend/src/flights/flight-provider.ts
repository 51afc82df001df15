import type { Airport, FlightOption } from '@duru/core/estimate/options';

export interface AirportPair {
  /** Where the flight from Incheon lands. */
  arrival: Airport;
  /** Where the flight to Incheon takes off. */
  departure: Airport;
}

export interface FlightSearch extends AirportPair {
  /** The local date on which the outbound flight must land. */
  startDate: string;
  /** The local date on which the return flight must take off. */
  endDate: string;
}

export type FlightOffer = Omit<FlightOption, 'labels'>;

export abstract class FlightProvider {
  /** Lists round trips from Incheon. It rejects when the provider is unavailable. */
  abstract searchFlights(search: FlightSearch): Promise<FlightOffer[]>;
}
