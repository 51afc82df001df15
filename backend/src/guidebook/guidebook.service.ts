import { listAdjacentPairs } from '@duru/core/collections';
import type { Language } from '@duru/core/language';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import type { TripContent } from '@duru/core/trip/trip';
import { listVisitedCityIds } from '@duru/core/trip/visited-cities';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { Clock } from '../clock';
import { IntercityRouter } from '../legs/intercity-router';
import { TransitService } from '../transit/transit.service';
import { WorkerPool } from '../workers/worker-pool';
import type { CityGuide, GuidebookInput } from './guidebook-input';

@Injectable()
export class GuidebookService {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly clock: Clock,
    private readonly router: IntercityRouter,
    private readonly transit: TransitService,
    private readonly workers: WorkerPool,
  ) {}

  async generatePdf(trip: TripContent, language: Language): Promise<Uint8Array> {
    const countryCodes = new Set(
      trip.stops.map(stop => this.catalogue.getCity(stop.cityId).country),
    );
    const input: GuidebookInput = {
      trip,
      language,
      generatedDate: getDateInZone(this.clock.getNow(), KOREA_TIME_ZONE),
      guidesByCityId: await this.loadGuides(trip),
      journeysByStopId: new Map(
        listAdjacentPairs(trip.stops).map(([origin, stop]) => [
          stop.id,
          origin.cityId === stop.cityId
            ? null
            : this.router.findJourney(origin.cityId, stop.cityId),
        ]),
      ),
      countries: [...countryCodes].flatMap(code => this.catalogue.findCountry(code) ?? []),
    };
    return this.workers.runTask('guidebook', input);
  }

  private async loadGuides(trip: TripContent): Promise<Map<string, CityGuide>> {
    const cityIds = listVisitedCityIds(trip);
    const guides = new Map<string, CityGuide>();
    for (const city of cityIds.flatMap(cityId => this.catalogue.findCity(cityId) ?? [])) {
      guides.set(city.id, {
        city,
        places: this.catalogue.listPlaces(city.id),
        tickets: this.catalogue.listTickets(city.id),
        network: await this.transit.findNetwork(city.id),
      });
    }
    return guides;
  }
}
