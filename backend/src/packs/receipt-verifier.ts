import type { PackKind } from '@duru/core/api/packs';

export interface VerifiedPurchase {
  /** The store's unique id for the purchase. */
  transactionId: string;
  purchasedAt: Date;
}

export interface ReceiptVerifier {
  /** @throws ApiError `invalid_receipt` unless `receipt` proves a purchase of a `kind` pack. */
  verifyReceipt(receipt: string, kind: PackKind): Promise<VerifiedPurchase>;
}

/** Keyed by the `platform` field of a request. A platform without an entry is refused. */
export type ReceiptVerifiers = ReadonlyMap<string, ReceiptVerifier>;

/** The injection token for `ReceiptVerifiers`. */
export const RECEIPT_VERIFIERS = Symbol('ReceiptVerifiers');
