import { MILLISECONDS_PER_DAY } from '@duru/core/time/dates';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { exhaustMap, interval, type Subscription } from 'rxjs';

import { Clock } from '../clock';
import { logger } from '../logging/logger';
import { ProcessedEditsRepository } from './processed-edits.repository';

const INTERVAL_MS = 3_600_000;
const IDLE_DAYS = 30;

/** Compacts the edit ids of idle trips. Active trips keep the index that makes a commit fast. */
@Injectable()
export class EditArchiver implements OnModuleInit, OnModuleDestroy {
  private subscription: Subscription | undefined;

  constructor(
    private readonly repository: ProcessedEditsRepository,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.subscription = interval(INTERVAL_MS)
      .pipe(exhaustMap(() => this.archiveIdleTrips()))
      .subscribe();
  }

  onModuleDestroy(): void {
    this.subscription?.unsubscribe();
  }

  async archiveIdleTrips(): Promise<void> {
    const cutoff = new Date(this.clock.getNow().getTime() - IDLE_DAYS * MILLISECONDS_PER_DAY);
    try {
      await this.repository.archiveEditIds(cutoff);
    } catch (error) {
      logger.warn(`archiving edit ids failed: ${String(error)}`);
    }
  }
}
