import type { BodyOf } from '@duru/core/api/endpoint';
import {
  PACK_ESTIMATE_QUOTAS,
  PACK_VALIDITY_DAYS,
  type Pack,
  type redeemReceipt,
} from '@duru/core/api/packs';
import { createId } from '@duru/core/ids';
import { MILLISECONDS_PER_DAY } from '@duru/core/time/dates';
import { Inject, Injectable } from '@nestjs/common';

import { Clock } from '../clock';
import { ApiError } from '../http/api-error';
import { PacksRepository } from './packs.repository';
import { RECEIPT_VERIFIERS, type ReceiptVerifiers } from './receipt-verifier';

@Injectable()
export class PacksService {
  constructor(
    private readonly repository: PacksRepository,
    private readonly clock: Clock,
    @Inject(RECEIPT_VERIFIERS) private readonly verifiers: ReceiptVerifiers,
  ) {}

  async redeemReceipt(
    accountId: string,
    { kind, platform, receipt }: BodyOf<typeof redeemReceipt>,
  ): Promise<Pack> {
    const verifier = this.verifiers.get(platform);
    if (!verifier) {
      throw new ApiError(
        'invalid_receipt',
        `No receipt verifier is configured for platform ${platform}`,
      );
    }
    const { transactionId, purchasedAt } = await verifier.verifyReceipt(receipt, kind);
    const expiresAt = new Date(purchasedAt.getTime() + PACK_VALIDITY_DAYS * MILLISECONDS_PER_DAY);
    const pack = await this.repository.upsertPack({
      id: createId(),
      accountId,
      kind,
      purchasedAt: purchasedAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
      paymentRef: `${platform}:${transactionId}`,
      estimatesLeft: PACK_ESTIMATE_QUOTAS[kind],
    });
    if (!pack) {
      throw new ApiError('invalid_receipt', `receipt was redeemed for a kind other than ${kind}`);
    }
    return pack;
  }

  listActivePacks(accountId: string): Promise<Pack[]> {
    return this.repository.listActivePacks(accountId, this.clock.getNow());
  }
}
