import type { Clock } from '@duru/backend/clock';
import { ApiError } from '@duru/backend/http/api-error';
import type { ReceiptVerifier } from '@duru/backend/packs/receipt-verifier';

/** Accepts `dev:` followed by any unique text. */
export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
  return {
    verifyReceipt(receipt) {
      const transactionId = /^dev:(.{1,200})$/.exec(receipt)?.[1];
      return transactionId
        ? Promise.resolve({ transactionId, purchasedAt: clock.getNow() })
        : Promise.reject(
            new ApiError('invalid_receipt', 'receipt must be "dev:" and a unique text'),
          );
    },
  };
}
