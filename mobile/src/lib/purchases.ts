import { getMe } from '@duru/core/api/accounts';
import { redeemReceipt, type Pack, type PackKind } from '@duru/core/api/packs';
import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/api-error';
import type { ApiClient } from '../api/client';
import type { Billing, StorePurchase } from '../platform/platform';

export interface PurchaseContext {
  api: Pick<ApiClient, 'call'>;
  billing: Billing;
  queryClient: QueryClient;
}

/** The purchase is finished last, so the store keeps listing it until the server has granted it. */
async function redeemPurchase(
  { api, billing, queryClient }: PurchaseContext,
  purchase: StorePurchase,
): Promise<Pack> {
  const { kind, platform, receipt, isFinished } = purchase;
  const { pack } = await api.call(redeemReceipt, { body: { kind, platform, receipt } });
  await queryClient.invalidateQueries({ queryKey: [getMe.path] });
  if (!isFinished) {
    // The pack is already granted, and the next start repeats this step.
    await billing.finishPurchase(purchase).catch(console.warn);
  }
  return pack;
}

/** A refused receipt, such as a refunded one, does not block the others. */
async function redeemPurchases(
  context: PurchaseContext,
  purchases: readonly StorePurchase[],
): Promise<Pack[]> {
  const packs = [];
  for (const purchase of purchases) {
    try {
      packs.push(await redeemPurchase(context, purchase));
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_receipt')) {
        throw error;
      }
    }
  }
  return packs;
}

/** Skips finished purchases, since redeeming one would take its pack from another phone. */
export async function completeUnfinishedPurchases(context: PurchaseContext): Promise<Pack[]> {
  const purchases = await context.billing.restore();
  return redeemPurchases(
    context,
    purchases.filter(purchase => !purchase.isFinished),
  );
}

/** Resolves to null if the user cancels. An unfinished purchase of `kind` is not charged again. */
export async function buyPack(context: PurchaseContext, kind: PackKind): Promise<Pack | null> {
  const completedPacks = await completeUnfinishedPurchases(context);
  const completedPack = completedPacks.find(pack => pack.kind === kind);
  if (completedPack) {
    return completedPack;
  }
  const purchase = await context.billing.purchase(kind);
  return purchase && redeemPurchase(context, purchase);
}

/** Moves the store account's packs, expired ones included, to this account. */
export async function restorePacks(context: PurchaseContext): Promise<Pack[]> {
  return redeemPurchases(context, await context.billing.restore());
}
