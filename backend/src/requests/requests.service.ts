import type { Conditions } from '@duru/core/requests/conditions';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { Clock } from '../clock';
import { RatesService } from '../rates/rates.service';
import { parseRequestText } from './parse-request';
import { Gazetteer } from './places/gazetteer';

@Injectable()
export class RequestsService {
  /** Built on first use, to keep it out of the server's start-up time. */
  private gazetteer: Gazetteer | undefined;

  constructor(
    private readonly catalogue: Catalogue,
    private readonly clock: Clock,
    private readonly rates: RatesService,
  ) {}

  async parseRequest(text: string): Promise<Conditions> {
    const { rates } = await this.rates.getRates();
    const today = getDateInZone(this.clock.getNow(), KOREA_TIME_ZONE);
    return parseRequestText(text, { gazetteer: this.getGazetteer(), today, rates });
  }

  getGazetteer(): Gazetteer {
    return (this.gazetteer ??= new Gazetteer(this.catalogue.tables));
  }
}
