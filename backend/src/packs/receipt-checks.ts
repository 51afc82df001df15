import type { PackKind } from '@duru/core/api/packs';

import { getErrorMessage } from '../error-message';
import { ApiError } from '../http/api-error';
import type { ReceiptVerifier, VerifiedPurchase } from './receipt-verifier';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PackKind, string> = { self: 'self_pack', ai: 'ai_self_pack' };

/** `verify` only parses and checks its input, so whatever it throws is the receipt's fault. */
export function createOfflineVerifier(
  verify: (receipt: string, kind: PackKind) => VerifiedPurchase | Promise<VerifiedPurchase>,
): ReceiptVerifier {
  return {
    async verifyReceipt(receipt, kind) {
      try {
        return await verify(receipt, kind);
      } catch (error) {
        throw new ApiError('invalid_receipt', `receipt is invalid: ${getErrorMessage(error)}`);
      }
    },
  };
}
