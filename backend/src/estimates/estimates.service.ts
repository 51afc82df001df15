import type { BodyOf } from '@duru/core/api/endpoint';
import type { createEstimate } from '@duru/core/api/estimates';
import { getEarliestStartDate } from '@duru/core/edits/route-edits';
import { DEFAULT_CHOICES, isUnavailable, type Estimate } from '@duru/core/estimate/estimate';
import { applyRoomSettings } from '@duru/core/estimate/total';
import { createDerivedId } from '@duru/core/ids';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import type { TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { Catalogue } from '../catalogue/catalogue';
import { Clock } from '../clock';
import { Database, type Queryable } from '../database/database';
import { EntitlementsService } from '../entitlements/entitlements.service';
import { ApiError } from '../http/api-error';
import { RatesService } from '../rates/rates.service';
import { EstimatePricer } from './estimate-pricer';
import { EstimatesRepository } from './estimates.repository';

type EstimateRequest = BodyOf<typeof createEstimate>;

/** An estimate is paid for once, when it first has flights or lodgings. */
export function isChargeable({ flights, lodgings }: Estimate): boolean {
  return !isUnavailable(flights) || !isUnavailable(lodgings);
}

function requireEstimate(estimate: Estimate | undefined, estimateId: string): Estimate {
  if (!estimate) {
    throw new ApiError('not_found', `Estimate ${estimateId} does not belong to this trip`);
  }
  return estimate;
}

/** Stores and reads estimates. Each method takes a trip whose access has already been checked. */
@Injectable()
export class EstimatesService {
  constructor(
    private readonly repository: EstimatesRepository,
    private readonly pricer: EstimatePricer,
    private readonly entitlements: EntitlementsService,
    private readonly rates: RatesService,
    private readonly catalogue: Catalogue,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async findLatestEstimate(trip: TripContent): Promise<Estimate | null> {
    const estimate = await this.repository.findLatestEstimate(trip.id);
    return estimate ? applyRoomSettings(estimate, trip) : null;
  }

  /** Answers 404 when the estimate is not one of the trip's. */
  async getEstimate(trip: TripContent, estimateId: string): Promise<Estimate> {
    const estimate = await this.repository.findEstimate(trip.id, estimateId);
    return applyRoomSettings(requireEstimate(estimate, estimateId), trip);
  }

  async createEstimate(
    caller: Caller,
    trip: TripContent,
    request: EstimateRequest,
  ): Promise<Estimate> {
    const id = request.id ?? this.deriveEstimateId(caller, trip, request);
    const existing = await this.repository.findEstimate(trip.id, id);
    if (existing) {
      return applyRoomSettings(existing, trip);
    }
    const estimate = await this.priceTrip(trip, { ...request, id });
    const isInserted = await this.database.runTransaction(async transaction => {
      if (!(await this.repository.insertEstimate(transaction, estimate, caller.accountId))) {
        return false;
      }
      const consumeEstimate = () => this.entitlements.consumeEstimate(transaction, caller);
      // A wholly failed result is free, but only for a caller who could have paid for it.
      await (isChargeable(estimate)
        ? consumeEstimate()
        : this.repository.runAndRollBack(transaction, consumeEstimate));
      return true;
    });
    return isInserted ? estimate : this.getEstimate(trip, estimate.id);
  }

  /** Replaces the estimate with the result of `update`, while holding its row lock. */
  updateEstimate(
    trip: TripContent,
    estimateId: string,
    update: (estimate: Estimate, transaction: Queryable) => Estimate | Promise<Estimate>,
  ): Promise<Estimate> {
    return this.database.runTransaction(async transaction => {
      const stored = await this.repository.lockEstimate(transaction, trip.id, estimateId);
      const current = applyRoomSettings(requireEstimate(stored, estimateId), trip);
      const updated = await update(current, transaction);
      await this.repository.updateEstimate(transaction, updated);
      return updated;
    });
  }

  getEarliestStartDate({ stops }: Pick<TripContent, 'stops'>): string {
    return getEarliestStartDate(stops, {
      now: this.clock.getNow(),
      findCity: cityId => this.catalogue.findCity(cityId),
    });
  }

  /** Without a client-made id, the same inputs on the same KST day count as a resend. */
  private deriveEstimateId(
    { accountId }: Caller,
    { id, stops, tripType }: TripContent,
    { startDate, travellers }: EstimateRequest,
  ): string {
    const today = getDateInZone(this.clock.getNow(), KOREA_TIME_ZONE);
    return createDerivedId(
      JSON.stringify([accountId, id, stops, tripType, startDate, travellers, today]),
    );
  }

  private async priceTrip(
    trip: TripContent,
    { id, startDate, travellers }: Required<EstimateRequest>,
  ): Promise<Estimate> {
    const today = this.getEarliestStartDate(trip);
    if (startDate < today) {
      throw new ApiError('bad_request', `startDate ${startDate} is in the past; today is ${today}`);
    }
    const { stops, tripType, roomCount, usesDormBeds } = trip;
    const { rates, date: ratesDate } = await this.rates.getRates();
    return this.pricer.priceEstimate({
      id,
      tripId: trip.id,
      createdAt: this.clock.getNow().toISOString(),
      startDate,
      requestedStartDate: startDate,
      stops,
      travellers,
      tripType,
      roomCount,
      usesDormBeds,
      choices: DEFAULT_CHOICES,
      shared: false,
      rates,
      ratesDate,
      priceYear: Math.min(...stops.map(stop => this.catalogue.getCity(stop.cityId).priceYear)),
    });
  }
}
