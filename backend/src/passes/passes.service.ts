import type { PassAdvice } from '@duru/core/api/passes';
import { DEFAULT_CHOICES, type Estimate } from '@duru/core/estimate/estimate';
import { isEstimateOutOfDate } from '@duru/core/estimate/out-of-date';
import { addDays } from '@duru/core/time/dates';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import type { TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { Clock } from '../clock';
import { toEstimateLeg } from '../estimates/estimate-legs';
import { EstimatesService } from '../estimates/estimates.service';
import { IntercityRouter } from '../legs/intercity-router';
import { priceTripLegs } from '../legs/price-legs';
import { RatesService } from '../rates/rates.service';
import { listAges } from '@duru/core/trip/ages';
import { comparePasses } from './compare-passes';
import { createEurailTrainFinder } from './eurail-trains';
import { listLegRides } from './leg-rides';
import { listExcursions, listMountainRides, toRailwayOption } from './mountain-rides';
import { priceEurailPass, priceSwissPass } from './pass-prices';
import { readEurailPasses, readMountainRailways, readSwissPasses } from './pass-tables';

/** How far ahead a trip without dates is assumed to start. Advance fares apply by then. */
const ASSUMED_DAYS_AHEAD = 90;

type PricedRoute = Pick<Estimate, 'startDate' | 'legs' | 'choices' | 'rates' | 'ratesDate'>;

@Injectable()
export class PassesService {
  private readonly eurailPasses = readEurailPasses();
  private readonly swissPasses = readSwissPasses();
  private readonly mountainRailways = readMountainRailways();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly clock: Clock,
    private readonly estimates: EstimatesService,
    private readonly rates: RatesService,
    private readonly router: IntercityRouter,
  ) {}

  /** The caller has already checked access to `trip`, and the pack. */
  async getAdvice(trip: TripContent): Promise<PassAdvice> {
    const route = await this.priceRoute(trip);
    const { startDate, rates, ratesDate } = route;
    const datedTrip = { ...trip, startDate };
    const context = { ages: listAges(trip), rates };
    const excursions = listExcursions(datedTrip, this.mountainRailways, this.catalogue);
    const rides = [
      ...listMountainRides(datedTrip, excursions, context),
      ...listLegRides(route, context, createEurailTrainFinder(this.catalogue)),
    ];
    const passes = [
      ...this.eurailPasses.map(row => priceEurailPass(row, context)),
      ...this.swissPasses.map(row => priceSwissPass(row, context)),
    ];
    return {
      ...comparePasses(rides, passes),
      startDate,
      isStartDateAssumed: trip.startDate === null,
      mountainRailways: excursions.map(toRailwayOption),
      ratesDate,
      priceYear: Math.min(...[...this.eurailPasses, ...this.swissPasses].map(row => row.priceYear)),
    };
  }

  /** A current estimate supplies its own legs, choices and rates, so that the two agree. */
  private async priceRoute(trip: TripContent): Promise<PricedRoute> {
    const estimate = await this.estimates.findLatestEstimate(trip);
    if (estimate && !isEstimateOutOfDate(estimate, trip)) {
      return estimate;
    }
    const { rates, date: ratesDate } = await this.rates.getRates();
    const today = getDateInZone(this.clock.getNow(), KOREA_TIME_ZONE);
    const startDate = trip.startDate ?? addDays(today, ASSUMED_DAYS_AHEAD);
    const legs = priceTripLegs(
      { stops: trip.stops, startDate },
      { router: this.router, rates, today },
    ).map(leg => toEstimateLeg(leg, this.catalogue));
    return { startDate, legs, choices: DEFAULT_CHOICES, rates, ratesDate };
  }
}
