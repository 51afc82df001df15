import { getElement } from '@duru/core/collections';
import type { EditContext } from '@duru/core/edits/edit-context';
import { getDateInZone } from '@duru/core/time/zoned-time';
import { listTripDays } from '@duru/core/trip/days';
import type { Stop } from '@duru/core/trip/stop';
import type { TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { Clock } from '../clock';
import { EstimatesService } from '../estimates/estimates.service';
import { TypicalTotalsService } from '../estimates/typical-totals.service';
import { IntercityRouter } from '../legs/intercity-router';
import { PassesService } from '../passes/passes.service';
import { RatesService } from '../rates/rates.service';
import { SchedulingService } from '../scheduling/scheduling.service';
import { TicketsService } from '../tickets/tickets.service';
import { TransitService } from '../transit/transit.service';

/** The features that the assistant answers from. It has no facts of its own. */
@Injectable()
export class AssistantTools {
  constructor(
    readonly catalogue: Catalogue,
    readonly clock: Clock,
    readonly estimates: EstimatesService,
    readonly intercityRouter: IntercityRouter,
    readonly passes: PassesService,
    readonly rates: RatesService,
    readonly scheduling: SchedulingService,
    readonly tickets: TicketsService,
    readonly transit: TransitService,
    readonly typicalTotals: TypicalTotalsService,
  ) {}

  /** The date at the stop where the trip is now, or at its first stop before it starts. */
  getToday(trip: TripContent): string {
    const getDateAt = ({ cityId }: Stop) =>
      getDateInZone(this.clock.getNow(), this.catalogue.getCity(cityId).timeZone);
    const currentDay = listTripDays(trip).find(({ date, stop }) => date === getDateAt(stop));
    return getDateAt(currentDay?.stop ?? getElement(trip.stops, 0));
  }

  createEditContext(): EditContext {
    return { now: this.clock.getNow(), findCity: cityId => this.catalogue.findCity(cityId) };
  }
}
