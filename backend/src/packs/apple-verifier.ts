import assert from 'node:assert';

import { z } from 'zod';

import { verifyAppleChain } from './apple-certificates';
import { createOfflineVerifier, PRODUCT_IDS } from './receipt-checks';
import type { ReceiptVerifier } from './receipt-verifier';

interface AppleOptions {
  bundleId: string;
  environments: readonly string[];
  /** The SHA-256 of the trusted root certificate, in lower-case hex. */
  rootSha256: string;
}

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  transactionId: z.string().min(1),
  environment: z.string(),
  purchaseDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

/** The receipt is a StoreKit 2 signed transaction, in JWS compact form. */
export function createAppleVerifier(options: AppleOptions): ReceiptVerifier {
  return createOfflineVerifier(async (receipt, kind) => {
    const { compactVerify, decodeJwt } = await import('jose');
    const transaction = transactionSchema.parse(decodeJwt(receipt));
    await compactVerify(
      receipt,
      ({ x5c }) => verifyAppleChain(x5c, options.rootSha256, transaction.signedDate),
      { algorithms: ['ES256'] },
    );
    const { bundleId, productId, environment, transactionId, purchaseDate } = transaction;
    assert(bundleId === options.bundleId, `bundleId ${bundleId} is another app's`);
    assert(productId === PRODUCT_IDS[kind], `productId ${productId} is not of kind ${kind}`);
    assert(
      options.environments.includes(environment),
      `environment ${environment} is not accepted`,
    );
    assert(transaction.revocationDate === undefined, 'the transaction is revoked');
    return { transactionId, purchasedAt: new Date(purchaseDate) };
  });
}
