import type { Total } from '@duru/core/estimate/total';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { AirportFinder } from '../flights/airport-finder';
import { FlightTimetable } from '../flights/flight-timetable';
import { IntercityRouter } from '../legs/intercity-router';
import { RatesService } from '../rates/rates.service';
import { computeTypicalTotal, type TypicalTotalRequest } from './typical-total';

export type TypicalTotalCalculator = (request: TypicalTotalRequest) => Total;

/** Prices routes from the catalogue alone: it calls no provider and uses no entitlement. */
@Injectable()
export class TypicalTotalsService {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly router: IntercityRouter,
    private readonly timetable: FlightTimetable,
    private readonly airportFinder: AirportFinder,
    private readonly rates: RatesService,
  ) {}

  /** Returns a synchronous function that uses today's exchange rates. */
  async createCalculator(): Promise<TypicalTotalCalculator> {
    const { catalogue, router, timetable, airportFinder } = this;
    const { rates } = await this.rates.getRates();
    return request =>
      computeTypicalTotal(request, { catalogue, router, timetable, airportFinder, rates });
  }
}
