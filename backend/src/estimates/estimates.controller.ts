import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import {
  chooseEstimateOptions,
  createEstimate,
  getLatestEstimate,
  listCheaperWays,
  retryEstimate,
  varyEstimate,
} from '@duru/core/api/estimates';
import { idSchema } from '@duru/core/schemas';
import { Body, Controller, Param } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { Route } from '../http/route.decorator';
import { TripId } from '../trips/trip-id.decorator';
import { TripsService } from '../trips/trips.service';
import { EstimateOptionsService } from './estimate-options.service';
import { EstimatesService } from './estimates.service';

function EstimateId(): ParameterDecorator {
  return Param('estimateId', { schema: idSchema });
}

@Controller()
export class EstimatesController {
  constructor(
    private readonly trips: TripsService,
    private readonly estimates: EstimatesService,
    private readonly options: EstimateOptionsService,
  ) {}

  @Route(createEstimate)
  async createEstimate(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Body({ schema: createEstimate.body }) body: BodyOf<typeof createEstimate>,
  ): Promise<ResponseOf<typeof createEstimate>> {
    const trip = await this.trips.getTrip(caller, tripId);
    return { estimate: await this.estimates.createEstimate(caller, trip, body) };
  }

  @Route(getLatestEstimate)
  async getLatestEstimate(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
  ): Promise<ResponseOf<typeof getLatestEstimate>> {
    const trip = await this.trips.getTrip(caller, tripId);
    return { estimate: await this.estimates.findLatestEstimate(trip) };
  }

  @Route(chooseEstimateOptions)
  async chooseEstimateOptions(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @EstimateId() estimateId: string,
    @Body({ schema: chooseEstimateOptions.body }) body: BodyOf<typeof chooseEstimateOptions>,
  ): Promise<ResponseOf<typeof chooseEstimateOptions>> {
    const trip = await this.trips.getTrip(caller, tripId);
    return { estimate: await this.options.chooseOptions(trip, estimateId, body) };
  }

  @Route(retryEstimate)
  async retryEstimate(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @EstimateId() estimateId: string,
  ): Promise<ResponseOf<typeof retryEstimate>> {
    const trip = await this.trips.getTrip(caller, tripId);
    return { estimate: await this.options.retryUnavailableParts(caller, trip, estimateId) };
  }

  @Route(listCheaperWays)
  async listCheaperWays(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @EstimateId() estimateId: string,
  ): Promise<ResponseOf<typeof listCheaperWays>> {
    return this.options.listCheaperWays(await this.trips.getTrip(caller, tripId), estimateId);
  }

  @Route(varyEstimate)
  async varyEstimate(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @EstimateId() estimateId: string,
    @Body({ schema: varyEstimate.body }) body: BodyOf<typeof varyEstimate>,
  ): Promise<ResponseOf<typeof varyEstimate>> {
    const trip = await this.trips.getTrip(caller, tripId);
    return { estimate: await this.options.varyEstimate(trip, estimateId, body) };
  }
}
