import type { DatedRates } from '@duru/core/money/money';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { Inject, Injectable } from '@nestjs/common';

import { Clock } from '../clock';
import { logger } from '../logging/logger';
import { SETTINGS, type Settings } from '../settings/settings';
import { readEcbFile } from './ecb-file';
import { readBundledRates, toKrwRates } from './euro-rates';
import { RatesRepository, type CachedRates } from './rates.repository';

@Injectable()
export class RatesService {
  private readonly bundledRates = readBundledRates();
  /** A day's row never changes, so this copy stays right with several servers. */
  private cached?: CachedRates;

  constructor(
    private readonly repository: RatesRepository,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async getRates(): Promise<DatedRates> {
    const kstDate = getDateInZone(this.clock.getNow(), KOREA_TIME_ZONE);
    if (this.cached?.kstDate !== kstDate) {
      this.cached = await this.loadRates(kstDate);
    }
    return { date: this.cached.date, rates: this.cached.rates };
  }

  private async loadRates(kstDate: string): Promise<CachedRates> {
    const filePath = this.settings.RATES_FILE;
    if (!filePath) {
      return { kstDate, ...toKrwRates(this.bundledRates) };
    }
    const stored = await this.repository.findNewestRates(kstDate);
    if (stored?.kstDate === kstDate) {
      return stored;
    }
    const rates = (await this.readRatesFile(filePath)) ?? stored ?? toKrwRates(this.bundledRates);
    return this.repository.cacheRates(kstDate, rates);
  }

  /** Currencies that the ECB does not publish keep their bundled rate against the euro. */
  private async readRatesFile(filePath: string): Promise<DatedRates | undefined> {
    try {
      return toKrwRates([...this.bundledRates, ...(await readEcbFile(filePath))]);
    } catch (error) {
      logger.warn(`RATES_FILE is unreadable, so the previous rates stay in use: ${String(error)}`);
      return undefined;
    }
  }
}
