import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { exhaustMap, interval, type Subscription } from 'rxjs';

import { logger } from '../logging/logger';
import { Catalogue } from './catalogue';
import { ImportedPlacesRepository } from './imported-places.repository';

const POLL_INTERVAL_MS = 2000;

/** Copies imported places into `Catalogue`. It polls, so that reading a place needs no query. */
@Injectable()
export class ImportedPlacesSync implements OnModuleInit, OnModuleDestroy {
  private loadedRevision: string | undefined;
  private subscription: Subscription | undefined;

  constructor(
    private readonly catalogue: Catalogue,
    private readonly repository: ImportedPlacesRepository,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.refreshPlaces();
    this.subscription = interval(POLL_INTERVAL_MS)
      .pipe(exhaustMap(() => this.refreshPlaces()))
      .subscribe();
  }

  onModuleDestroy(): void {
    this.subscription?.unsubscribe();
  }

  private async refreshPlaces(): Promise<void> {
    try {
      const revision = await this.repository.getRevision();
      if (revision !== this.loadedRevision) {
        this.catalogue.setImportedPlaces(await this.repository.listPlaces());
        this.loadedRevision = revision;
      }
    } catch (error) {
      logger.warn(`imported places refresh failed: ${String(error)}`);
    }
  }
}
