import type { ResponseOf } from '@duru/core/api/endpoint';
import { getRates } from '@duru/core/api/rates';
import { Controller } from '@nestjs/common';

import { Route } from '../http/route.decorator';
import { RatesService } from './rates.service';

@Controller()
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Route(getRates)
  getRates(): Promise<ResponseOf<typeof getRates>> {
    return this.rates.getRates();
  }
}
