import { getElement } from '@duru/core/collections';
import type { DatedRates } from '@duru/core/money/money';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';

export interface CachedRates extends DatedRates {
  kstDate: string;
}

@Injectable()
export class RatesRepository {
  constructor(private readonly database: Database) {}

  /** The rates cached on `kstDate`, or else on the nearest earlier day. */
  async findNewestRates(kstDate: string): Promise<CachedRates | undefined> {
    const [cached] = await this.database.query<CachedRates>(
      `SELECT kst_date AS "kstDate", rates_date AS date, rates FROM exchange_rates
       WHERE kst_date <= $1 ORDER BY kst_date DESC LIMIT 1`,
      [kstDate],
    );
    return cached;
  }

  /** The first server to write wins, and every server gets its rates back. */
  async cacheRates(kstDate: string, { date, rates }: DatedRates): Promise<CachedRates> {
    const rows = await this.database.query<CachedRates>(
      `INSERT INTO exchange_rates (kst_date, rates_date, rates) VALUES ($1, $2, $3)
       ON CONFLICT (kst_date) DO UPDATE SET kst_date = excluded.kst_date
       RETURNING kst_date AS "kstDate", rates_date AS date, rates`,
      [kstDate, date, rates],
    );
    return getElement(rows, 0);
  }
}
