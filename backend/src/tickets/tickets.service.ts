import type { ResponseOf } from '@duru/core/api/endpoint';
import type { getTicketAdvice, StopTicketAdvice } from '@duru/core/api/tickets';
import { convertToKrw, roundToHundredKrw, type Rates } from '@duru/core/money/money';
import type { Stop } from '@duru/core/trip/stop';
import type { TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { RatesService } from '../rates/rates.service';
import { TransitService } from '../transit/transit.service';
import { listStopRides } from './stop-rides';
import { chooseTickets } from './ticket-advice';

@Injectable()
export class TicketsService {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly rates: RatesService,
    private readonly transit: TransitService,
  ) {}

  /** Paid content: the caller checks the reader's pack. */
  async getAdvice(
    trip: TripContent,
    ridesPerDay: number,
  ): Promise<ResponseOf<typeof getTicketAdvice>> {
    const { rates, date } = await this.rates.getRates();
    const stops: StopTicketAdvice[] = [];
    for (const stop of trip.stops) {
      const advice = await this.findStopAdvice(trip, stop, ridesPerDay, rates);
      if (advice) {
        stops.push(advice);
      }
    }
    return { stops, ratesDate: date };
  }

  private async findStopAdvice(
    trip: TripContent,
    stop: Stop,
    ridesPerDay: number,
    rates: Rates,
  ): Promise<StopTicketAdvice | null> {
    const network = await this.transit.findNetwork(stop.cityId);
    const rides = listStopRides(trip, stop, network, ridesPerDay);
    const choice = chooseTickets(this.catalogue.listTickets(stop.cityId), rides);
    if (!choice) {
      return null;
    }
    const { cost, singlesCost } = choice;
    const saving = { ...cost, amount: (singlesCost.amount - cost.amount) * trip.travellers };
    return {
      stopId: stop.id,
      cityId: stop.cityId,
      rideCount: rides.timesMin.length,
      scheduledDayCount: rides.scheduledDayCount,
      typicalDayCount: rides.typicalDayCount,
      savingKrw: roundToHundredKrw(convertToKrw(saving, rates)),
      ...choice,
    };
  }
}
