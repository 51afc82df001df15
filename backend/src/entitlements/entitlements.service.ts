import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { Inject, Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { Clock } from '../clock';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { RATE_LIMITS, type RateLimits } from '../rate-limits/rate-limits';
import { SETTINGS, type Settings } from '../settings/settings';
import { EntitlementsRepository } from './entitlements.repository';

/** Each method joins the transaction that stores the result, so a failure consumes nothing. */
@Injectable()
export class EntitlementsService {
  constructor(
    private readonly repository: EntitlementsRepository,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(RATE_LIMITS) private readonly rateLimits: RateLimits,
  ) {}

  async consumeRouteRequest(transaction: Queryable, caller: Caller): Promise<void> {
    if (!caller.packKind) {
      await this.consumeFreeUse(transaction, caller, 'freeAiUsed');
    }
  }

  async consumeEstimate(transaction: Queryable, caller: Caller): Promise<void> {
    const isCoveredByPack = await this.repository.consumePackEstimate(
      transaction,
      caller.accountId,
      this.clock.getNow(),
    );
    if (!isCoveredByPack) {
      await this.consumeFreeUse(transaction, caller, 'freeEstimateUsed');
    }
  }

  private async consumeFreeUse(
    transaction: Queryable,
    { accountId, clientAddress }: Caller,
    flag: 'freeAiUsed' | 'freeEstimateUsed',
  ): Promise<void> {
    const usage = await this.repository.lockFreeUsage(transaction, accountId);
    if (!usage || usage[flag]) {
      const message = 'The free use is spent; this call needs a pack with quota left';
      throw new ApiError('pack_required', message, { requiredKind: 'self' });
    }
    const today = getDateInZone(this.clock.getNow(), KOREA_TIME_ZONE);
    const hasSlot =
      usage.freeSlotDate === today || (await this.claimFreeSlot(transaction, today, clientAddress));
    if (!hasSlot) {
      throw new ApiError('daily_cap', "Today's free slots are full — try tomorrow or use a pack");
    }
    await this.repository.updateFreeUsage(transaction, accountId, {
      ...usage,
      [flag]: true,
      freeSlotDate: today,
    });
  }

  private async claimFreeSlot(
    transaction: Queryable,
    kstDate: string,
    clientAddress: string,
  ): Promise<boolean> {
    const dailyCap = this.settings.FREE_DAILY_CAP;
    const addressCap = Math.ceil((dailyCap * this.rateLimits.freeSlotPercent) / 100);
    await this.repository.purgeFreeSlotCounters(transaction, kstDate);
    return (
      (await this.repository.claimFreeSlot(transaction, kstDate, clientAddress, addressCap)) &&
      this.repository.claimFreeSlot(transaction, kstDate, 'all', dailyCap)
    );
  }
}
