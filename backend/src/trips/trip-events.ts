import type { Trip, TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import { logger } from '../logging/logger';

export type TripEvent =
  | { type: 'created'; trip: Trip; requestId: string | null }
  | { type: 'edited'; trip: Trip; previousContent: TripContent }
  | { type: 'deleted' | 'restored'; trip: Trip };

type TripListener = (event: TripEvent) => void | Promise<void>;

/** Lets other features react to committed changes, within this process, without a dependency cycle. */
@Injectable()
export class TripEvents {
  private readonly listeners: TripListener[] = [];

  subscribe(listener: TripListener): void {
    this.listeners.push(listener);
  }

  async publish(event: TripEvent): Promise<void> {
    for (const listener of this.listeners) {
      try {
        await listener(event);
      } catch (error) {
        // The change is committed, so its request must still succeed.
        logger.error(`listener for trip event ${event.type} failed: ${String(error)}`);
      }
    }
  }
}
