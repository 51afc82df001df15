import type { DatedRates } from '@duru/core/money/money';
import { Injectable } from '@nestjs/common';

import { readBundledRates, toKrwRates } from './euro-rates';

@Injectable()
export class RatesService {
  private readonly bundledRates = toKrwRates(readBundledRates());

  getRates(): Promise<DatedRates> {
    return Promise.resolve(this.bundledRates);
  }
}
