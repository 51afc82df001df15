import { expect, test } from 'vitest';

import {
  APP_ID,
  createAppleChain,
  PURCHASE_TIMESTAMP,
  signAppleTransaction,
} from '../../test/support/store-receipts';
import { createAppleVerifier } from './apple-verifier';

const chain = await createAppleChain();
const otherChain = await createAppleChain();

function verifyReceipt(receipt, options = {}) {
  const defaults = { bundleId: APP_ID, environments: ['Production'], rootSha256: chain.rootSha256 };
  return createAppleVerifier({ ...defaults, ...options }).verifyReceipt(receipt, 'self');
}

test('accepts a transaction signed under the pinned root', async () => {
  expect(await verifyReceipt(await signAppleTransaction(chain))).toEqual({
    transactionId: '2000000001',
    purchasedAt: new Date(PURCHASE_TIMESTAMP),
  });
});

test('accepts Sandbox when it is configured', async () => {
  const receipt = await signAppleTransaction(chain, { environment: 'Sandbox' });

  expect(await verifyReceipt(receipt, { environments: ['Sandbox'] })).toHaveProperty(
    'transactionId',
  );
});

test.each([
  [{ bundleId: 'com.example.other' }, 'bundleId'],
  [{ productId: 'ai_self_pack' }, 'productId'],
  [{ environment: 'Sandbox' }, 'environment'],
  [{ environment: 'Xcode' }, 'environment'],
  [{ revocationDate: PURCHASE_TIMESTAMP }, 'revoked'],
  [{ transactionId: undefined }, 'transactionId'],
])('refuses a transaction with %o', async (fields, expectedMessage) => {
  await expect(verifyReceipt(await signAppleTransaction(chain, fields))).rejects.toThrow(
    expectedMessage,
  );
});

test.each([
  [{ leaf: { oid: null } }, 'leaf certificate lacks'],
  [{ intermediate: { oid: null } }, 'intermediate certificate lacks'],
  [{ intermediate: { isCa: false } }, 'did not issue the leaf'],
  [{ leaf: { notAfter: '2026-12-31' } }, 'not valid at signedDate'],
])('refuses a chain with %j', async (overrides, expectedMessage) => {
  const invalidChain = await createAppleChain(overrides);
  const receipt = await signAppleTransaction(invalidChain);

  await expect(verifyReceipt(receipt, { rootSha256: invalidChain.rootSha256 })).rejects.toThrow(
    expectedMessage,
  );
});

test.each([
  ['another root', otherChain, 'not the pinned one'],
  [
    'the pinned root appended to another chain',
    { ...otherChain, x5c: otherChain.x5c.with(2, chain.x5c[2]) },
    'did not issue the intermediate',
  ],
  [
    'a leaf from another chain',
    { ...otherChain, x5c: chain.x5c.with(0, otherChain.x5c[0]) },
    'did not issue the leaf',
  ],
  ["a key other than the leaf's", { ...chain, signingKey: otherChain.signingKey }, 'signature'],
  ['two certificates', { ...chain, x5c: chain.x5c.slice(0, 2) }, 'receipt is invalid'],
  ['HS256', { ...chain, alg: 'HS256', signingKey: new Uint8Array(32) }, 'not allowed'],
])('refuses a signature with %s', async (_name, signer, expectedMessage) => {
  await expect(verifyReceipt(await signAppleTransaction(signer))).rejects.toThrow(expectedMessage);
});

test('refuses text that is not a JWS', async () => {
  await expect(verifyReceipt('text')).rejects.toMatchObject({ code: 'invalid_receipt' });
});
