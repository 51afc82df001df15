import { setImmediate } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';

import { logger } from '../logging/logger';
import { RequestsService } from '../requests/requests.service';
import { MatchingService } from './matching.service';

/** Between them, these reach both languages, both travel seasons and the most visited countries. */
const SAMPLE_REQUESTS = [
  '프스이 10박 12일 5월 신혼여행',
  'Spain and Portugal 12 nights in November',
  '프라하 빈 부다페스트 8박 가족여행',
  'Balkans 2 weeks',
  '유럽 한달 10월 예산 700만원',
  'Europe 50 nights backpacking',
];

/** Fills the lazy tables and compiles the hot code, so that the first user does not wait for it. */
@Injectable()
export class MatcherWarmUp {
  constructor(
    private readonly requests: RequestsService,
    private readonly matching: MatchingService,
  ) {}

  async matchSampleRequests(): Promise<void> {
    try {
      for (const text of SAMPLE_REQUESTS) {
        await setImmediate();
        await this.matching.matchRoutes(await this.requests.parseRequest(text));
      }
    } catch (error) {
      logger.warn(`matcher warm-up failed: ${String(error)}`);
    }
  }
}
