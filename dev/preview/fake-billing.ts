import { createId } from '@duru/core/ids';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Billing, StorePurchase } from '../../mobile/src/platform/platform';

const PURCHASES_KEY = 'purchases';

// Separate from the app's storage, because a store account outlives a Duru account.
const storage = createAsyncStorage('fake-store');

async function readPurchases(): Promise<StorePurchase[]> {
  return JSON.parse((await storage.getItem(PURCHASES_KEY)) ?? '[]') as StorePurchase[];
}

async function savePurchase(purchase: StorePurchase): Promise<void> {
  const others = (await readPurchases()).filter(({ receipt }) => receipt !== purchase.receipt);
  await storage.setItem(PURCHASES_KEY, JSON.stringify([...others, purchase]));
}

/** A store that charges nothing. Only the dev server accepts its receipts. */
export const fakeBilling: Billing = {
  async purchase(kind) {
    const purchase = { kind, platform: 'dev', receipt: `dev:${createId()}`, isFinished: false };
    await savePurchase(purchase);
    return purchase;
  },
  restore: readPurchases,
  finishPurchase: purchase => savePurchase({ ...purchase, isFinished: true }),
};
