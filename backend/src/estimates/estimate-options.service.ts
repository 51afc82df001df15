import type { ResponseOf } from '@duru/core/api/endpoint';
import type { listCheaperWays } from '@duru/core/api/estimates';
import type { Variation } from '@duru/core/estimate/cheaper-ways';
import { listLodgingOptions, mergeChoices } from '@duru/core/estimate/choices';
import { isUnavailable, type Choices, type Estimate } from '@duru/core/estimate/estimate';
import type { TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { EntitlementsService } from '../entitlements/entitlements.service';
import { ApiError } from '../http/api-error';
import { findCheaperWays } from './cheaper-ways';
import { EstimatePricer } from './estimate-pricer';
import { EstimatesService, isChargeable } from './estimates.service';
import { applyVariation, type VariationContext } from './variations';

function assertOptionsExist(
  estimate: Estimate,
  { lodgingIndexes = {}, legKinds = {} }: Partial<Choices>,
): void {
  for (const [stopId, index] of Object.entries(lodgingIndexes)) {
    if (!listLodgingOptions(estimate, stopId)[index]) {
      throw new ApiError('bad_request', `Stop ${stopId} has no lodging option ${index}`);
    }
  }
  for (const [legId, kind] of Object.entries(legKinds)) {
    const leg = estimate.legs.find(({ id }) => id === legId);
    if (!leg?.options.some(option => option.kind === kind)) {
      throw new ApiError('bad_request', `Leg ${legId} has no ${kind} option`);
    }
  }
}

/** The free changes to an estimate. None reads the trip's route, so none yields a new estimate. */
@Injectable()
export class EstimateOptionsService {
  constructor(
    private readonly estimates: EstimatesService,
    private readonly pricer: EstimatePricer,
    private readonly entitlements: EntitlementsService,
  ) {}

  chooseOptions(
    trip: TripContent,
    estimateId: string,
    changes: Partial<Choices>,
  ): Promise<Estimate> {
    return this.estimates.updateEstimate(trip, estimateId, estimate => {
      assertOptionsExist(estimate, changes);
      const choices = mergeChoices(estimate.choices, changes);
      return this.pricer.deriveFigures({ ...estimate, choices });
    });
  }

  retryUnavailableParts(caller: Caller, trip: TripContent, estimateId: string): Promise<Estimate> {
    return this.estimates.updateEstimate(trip, estimateId, async (estimate, transaction) => {
      if (!estimate.partial) {
        return estimate;
      }
      const { flights, legs, lodgings } = await this.pricer.priceEstimate(estimate);
      const retried = this.pricer.deriveFigures({
        ...estimate,
        // The flights decide the airports, and so the transfers among the legs.
        ...(isUnavailable(estimate.flights) && { flights, legs }),
        ...(isUnavailable(estimate.lodgings) && { lodgings }),
      });
      if (isChargeable(retried) && !isChargeable(estimate)) {
        await this.entitlements.consumeEstimate(transaction, caller);
      }
      return retried;
    });
  }

  async listCheaperWays(
    trip: TripContent,
    estimateId: string,
  ): Promise<ResponseOf<typeof listCheaperWays>> {
    const estimate = await this.estimates.getEstimate(trip, estimateId);
    return findCheaperWays(estimate, this.createContext(estimate));
  }

  varyEstimate(trip: TripContent, estimateId: string, variation: Variation): Promise<Estimate> {
    return this.estimates.updateEstimate(trip, estimateId, async estimate => {
      if (estimate.partial) {
        throw new ApiError('bad_request', `Estimate ${estimateId} is partial; retry it first`);
      }
      const variant = await applyVariation(estimate, variation, this.createContext(estimate));
      if (!variant) {
        const message = `${JSON.stringify(variation)} is not a variation of this estimate`;
        throw new ApiError('bad_request', message);
      }
      if (variant.partial) {
        throw new ApiError('unavailable', 'The flight or lodging provider is unavailable');
      }
      return variant;
    });
  }

  private createContext(estimate: Estimate): VariationContext {
    return { pricer: this.pricer, today: this.estimates.getEarliestStartDate(estimate) };
  }
}
