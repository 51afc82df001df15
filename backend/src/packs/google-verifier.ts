import assert from 'node:assert';
import { createPublicKey, verify, type KeyObject } from 'node:crypto';

import { z } from 'zod';

import { createOfflineVerifier, PRODUCT_IDS } from './receipt-checks';
import type { ReceiptVerifier } from './receipt-verifier';

interface GoogleOptions {
  packageName: string;
  /** The Play Console's licence key: a base64 X.509 public key. */
  licenceKey: string;
}

/** The value in the signed JSON. The client library numbers its states differently. */
const PURCHASED_STATE = 0;

const receiptSchema = z.object({ signedData: z.string(), signature: z.string() });

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseTime: z.number(),
  purchaseState: z.number(),
  purchaseToken: z.string().min(1),
});

function parseLicenceKey(licenceKey: string): KeyObject {
  try {
    return createPublicKey({ key: Buffer.from(licenceKey, 'base64'), format: 'der', type: 'spki' });
  } catch (cause) {
    throw new Error('GOOGLE_PLAY_LICENCE_KEY must be a base64 X.509 public key', { cause });
  }
}

/** The receipt is the JSON text `{signedData, signature}`, with `signedData` as Play gave it. */
export function createGoogleVerifier(options: GoogleOptions): ReceiptVerifier {
  const publicKey = parseLicenceKey(options.licenceKey);
  return createOfflineVerifier((receipt, kind) => {
    const { signedData, signature } = receiptSchema.parse(JSON.parse(receipt));
    assert(
      verify('sha1', Buffer.from(signedData), publicKey, Buffer.from(signature, 'base64')),
      'signature verification failed',
    );
    const purchase = purchaseSchema.parse(JSON.parse(signedData));
    const { packageName, productId, purchaseState } = purchase;
    assert(packageName === options.packageName, `packageName ${packageName} is another app's`);
    assert(productId === PRODUCT_IDS[kind], `productId ${productId} is not of kind ${kind}`);
    assert(purchaseState === PURCHASED_STATE, `purchaseState ${purchaseState} is not purchased`);
    return { transactionId: purchase.purchaseToken, purchasedAt: new Date(purchase.purchaseTime) };
  });
}
