import { expect, test } from 'vitest';

import {
  APP_ID,
  createPlayKeys,
  PURCHASE_TIMESTAMP,
  signPlayPurchase,
} from '../../test/support/store-receipts';
import { createGoogleVerifier } from './google-verifier';

const keys = createPlayKeys();
const verifier = createGoogleVerifier({ packageName: APP_ID, licenceKey: keys.licenceKey });

test('accepts a purchase signed for the licence key', async () => {
  expect(await verifier.verifyReceipt(signPlayPurchase(keys), 'self')).toEqual({
    transactionId: 'play-token',
    purchasedAt: new Date(PURCHASE_TIMESTAMP),
  });
});

test.each([
  [{ packageName: 'com.example.other' }, 'packageName'],
  [{ productId: 'ai_self_pack' }, 'productId'],
  [{ purchaseState: 4 }, 'purchaseState'],
  [{ purchaseToken: '' }, 'purchaseToken'],
])('refuses a purchase with %j', async (fields, expectedMessage) => {
  await expect(verifier.verifyReceipt(signPlayPurchase(keys, fields), 'self')).rejects.toThrow(
    expectedMessage,
  );
});

test('refuses a signature by another key', async () => {
  await expect(verifier.verifyReceipt(signPlayPurchase(createPlayKeys()), 'self')).rejects.toThrow(
    'signature',
  );
});

test('refuses data changed after signing', async () => {
  const receipt = signPlayPurchase(keys).replace('self_pack', 'ai_self_pack');

  await expect(verifier.verifyReceipt(receipt, 'ai')).rejects.toThrow('signature');
});

test('refuses text that is not JSON', async () => {
  await expect(verifier.verifyReceipt('text', 'self')).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
});

test('a malformed licence key names its setting', () => {
  expect(() => createGoogleVerifier({ packageName: APP_ID, licenceKey: 'text' })).toThrow(
    'GOOGLE_PLAY_LICENCE_KEY',
  );
});
