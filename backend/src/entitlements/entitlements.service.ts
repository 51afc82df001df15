import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { Inject, Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { Clock } from '../clock';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { SETTINGS, type Settings } from '../settings/settings';
import { EntitlementsRepository } from './entitlements.repository';

/** Each method joins the transaction that stores the result, so a failure consumes nothing. */
@Injectable()
export class EntitlementsService {
  constructor(
    private readonly repository: EntitlementsRepository,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async consumeRouteRequest(
    transaction: Queryable,
    { accountId, packKind }: Caller,
  ): Promise<void> {
    if (!packKind) {
      await this.consumeFreeUse(transaction, accountId, 'freeAiUsed');
    }
  }

  async consumeEstimate(transaction: Queryable, { accountId }: Caller): Promise<void> {
    const isCoveredByPack = await this.repository.consumePackEstimate(
      transaction,
      accountId,
      this.clock.getNow(),
    );
    if (!isCoveredByPack) {
      await this.consumeFreeUse(transaction, accountId, 'freeEstimateUsed');
    }
  }

  private async consumeFreeUse(
    transaction: Queryable,
    accountId: string,
    flag: 'freeAiUsed' | 'freeEstimateUsed',
  ): Promise<void> {
    const usage = await this.repository.lockFreeUsage(transaction, accountId);
    if (!usage || usage[flag]) {
      const message = 'The free use is spent; this call needs a pack with quota left';
      throw new ApiError('pack_required', message, { requiredKind: 'self' });
    }
    const today = getDateInZone(this.clock.getNow(), KOREA_TIME_ZONE);
    const hasSlot =
      usage.freeSlotDate === today ||
      (await this.repository.claimFreeSlot(transaction, today, this.settings.FREE_DAILY_CAP));
    if (!hasSlot) {
      throw new ApiError('daily_cap', "Today's free slots are full — try tomorrow or use a pack");
    }
    await this.repository.updateFreeUsage(transaction, accountId, {
      ...usage,
      [flag]: true,
      freeSlotDate: today,
    });
  }
}
